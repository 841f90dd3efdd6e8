export const strings = {
  writeFailed: 'Couldn’t save that change. Check your storage space and try again.',
  databaseFailure: {
    title: 'Marzano can’t open your data',
    message: 'Nothing has been erased. Check that your device has free space, then try again.',
  },
  notFound: {
    title: 'This link leads nowhere',
    message: 'It may be out of date or mistyped.',
    action: 'Go to the timer',
  },
} as const;
