export type SharedFileType = 'csv' | 'json';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Resolves with `null` when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `content` as UTF-8 to a temporary file and opens the share sheet. */
  shareText(fileName: string, type: SharedFileType, content: string): Promise<void>;
  /** Deletes the app's copies of the last picked and the last shared file. */
  deleteTemporaryFiles(): void;
}

export interface PageSize {
  widthPt: number;
  heightPt: number;
}

/** Android takes a page's margins from CSS, and iOS from an option of the print job. */
export const PAGE_MARGINS_PT = { top: 42, right: 42, bottom: 50, left: 42 };

export interface Printer {
  /** Renders `html` to a PDF file and opens the share sheet. */
  sharePdf(fileName: string, html: string, pageSize: PageSize): Promise<void>;
}
