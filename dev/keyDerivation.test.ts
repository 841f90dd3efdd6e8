import { keyDerivation as phoneKeyDerivation } from '@/platform/keyDerivation';
import { nodeKeyDerivation } from '@test/services';

import { keyDerivation as previewKeyDerivation } from './preview/keyDerivation';

// react-native-quick-crypto implements Node's API on OpenSSL, and cannot load without a phone.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

const IMPLEMENTATIONS = [
  ['phone', phoneKeyDerivation],
  ['preview', previewKeyDerivation],
  ['test', nodeKeyDerivation],
];

const salt = Uint8Array.from({ length: 16 }, (_, index) => index);

// Computed with Python's hashlib.scrypt. The parameters need more than the default `maxmem`.
test.each(IMPLEMENTATIONS)('the %s derives the reference key', async (_name, { deriveKey }) => {
  const key = await deriveKey('pomodoro 番茄 🍅', salt, { n: 2 ** 17, r: 8, p: 1 });

  expect(Buffer.from(key).toString('hex')).toBe(
    '7894a9aab057fcc9325759d823ebd29cd90d0a00a23f60cc8b034fd232984712',
  );
});

test.each(IMPLEMENTATIONS)('the %s rejects an invalid cost', async (_name, { deriveKey }) => {
  await expect(deriveKey('passphrase', salt, { n: 3, r: 8, p: 1 })).rejects.toThrow();
});
