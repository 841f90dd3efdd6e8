import type {
  FileService,
  PageSize,
  PickedFile,
  Printer,
  SharedFileType,
} from '@/shared/services/files';

export class FakeFiles implements FileService {
  readonly shared: { fileName: string; type: SharedFileType; content: string }[] = [];
  /** What the picker returns; `null` is a cancelled picker. */
  pickedFile: PickedFile | null = null;

  setPickedFile(name: string, content: string | Uint8Array): void {
    const bytes = Uint8Array.from(Buffer.from(content));
    this.pickedFile = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  pickFile: FileService['pickFile'] = async () => this.pickedFile;

  shareText: FileService['shareText'] = async (fileName, type, content) => {
    this.shared.push({ fileName, type, content });
  };

  deleteTemporaryFiles = (): void => {
    this.shared.length = 0;
    this.pickedFile = null;
  };
}

export class FakePrinter implements Printer {
  readonly shared: { fileName: string; html: string; pageSize: PageSize }[] = [];

  sharePdf: Printer['sharePdf'] = async (fileName, html, pageSize) => {
    this.shared.push({ fileName, html, pageSize });
  };
}
