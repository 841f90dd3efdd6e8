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

/**
 * Returns a path in an emptied directory. A shared file cannot be deleted when the share sheet
 * closes, because on Android the receiving app may still be reading it.
 */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export const files: FileService = {
  async pickFile() {
    // Providers disagree on the MIME type of CSV, so the importer checks the content instead.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareText(fileName, type, content) {
    const file = prepareSharedFile(fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, CONTENT_TYPES[type]);
  },
};

export const printer: Printer = {
  async sharePdf(fileName, html, { widthPt, heightPt }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      margins: PAGE_MARGINS_PT,
    });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, CONTENT_TYPES.pdf);
  },
};
