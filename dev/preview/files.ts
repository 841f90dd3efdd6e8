import type { FileService, Printer } from '@/shared/services/files';

export const files: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        if (!file) return resolve(null);
        resolve({
          name: file.name,
          sizeBytes: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        });
      });
      input.click();
    }),

  async shareText(fileName, _type, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content]));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // A browser keeps no copy of an upload or a download.
  deleteTemporaryFiles() {},
};

/** Opens the report in a new tab with the browser's print dialog, which can save it as a PDF. */
export const printer: Printer = {
  async sharePdf(_fileName, html) {
    const url = URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
    const tab = window.open(url);
    if (!tab) throw new Error('The browser blocked the tab for the report');
    tab.addEventListener('load', () => tab.print());
  },
};
