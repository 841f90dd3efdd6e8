import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGINS_PT, type FileService, type Printer } from '@/shared/services/files';

const CONTENT_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

const DIRECTORY_NAMES = ['picked', 'shared'] as const;
type DirectoryName = (typeof DIRECTORY_NAMES)[number];

function deleteDirectory(name: DirectoryName): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/**
 * Returns a path in an emptied directory, so each file lasts until the next. A shared file cannot
 * be deleted when the share sheet closes: on Android the receiving app may still be reading it.
 */
function prepareFile(directoryName: DirectoryName, fileName: string): File {
  deleteDirectory(directoryName);
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();
  return new File(directory, fileName);
}

export const files: FileService = {
  async pickFile() {
    // Providers disagree on the MIME type of CSV, so the importer checks the content instead.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    // `asset.uri` is a copy in the cache, which the picker never deletes.
    const file = prepareFile('picked', 'content');
    await new File(asset.uri).move(file);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareText(fileName, type, content) {
    const file = prepareFile('shared', fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, CONTENT_TYPES[type]);
  },

  deleteTemporaryFiles: () => DIRECTORY_NAMES.forEach(deleteDirectory),
};

export const printer: Printer = {
  async sharePdf(fileName, html, { widthPt, heightPt }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      margins: PAGE_MARGINS_PT,
    });
    const file = prepareFile('shared', fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, CONTENT_TYPES.pdf);
  },
};
