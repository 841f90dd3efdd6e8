export const strings = {
  chooseAnotherFile: 'Choose another file',
  unreadableFile:
    'The file couldn’t be opened. If it’s in cloud storage, download it to this device first.',
  cancel: 'Cancel',
  retry: 'Try again',
} as const;
