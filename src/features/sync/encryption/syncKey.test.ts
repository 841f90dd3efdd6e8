import { nodeRandom } from '@test/database';
import { nodeKeyDerivation } from '@test/services';
import { fastKeyDerivation } from '@test/syncServices';

import { NewerFormatError } from './newerFormatError';
import { isPassphraseLongEnough } from './passphrase';
import { createSyncKey, unlockSyncKey } from './syncKey';

const services = { keyDerivation: fastKeyDerivation, random: nodeRandom };

test('the passphrase unlocks the same scrypt key on another device', async () => {
  const created = await createSyncKey(
    { ...services, keyDerivation: nodeKeyDerivation },
    'ten chars!',
  );

  expect(created.parameters.kdf).toEqual({ algorithm: 'scrypt', n: 131072, r: 8, p: 1 });
  expect(await unlockSyncKey(nodeKeyDerivation, created.parameters, 'ten chars!')).toEqual(
    created.key,
  );
});

test('a wrong passphrase unlocks nothing', async () => {
  const { parameters } = await createSyncKey(services, 'ten chars!');

  expect(await unlockSyncKey(fastKeyDerivation, parameters, 'ten chars?')).toBeNull();
});

test('passphrases are compared after NFKC normalisation', async () => {
  const { key, parameters } = await createSyncKey(services, 'caf\u00e9 \uff21 au lait');

  expect(await unlockSyncKey(fastKeyDerivation, parameters, 'cafe\u0301 A au lait')).toEqual(key);
});

test('one passphrase gives a different key each time it is created', async () => {
  const first = await createSyncKey(services, 'ten chars!');
  const second = await createSyncKey(services, 'ten chars!');

  expect(second.key.bytes).not.toEqual(first.key.bytes);
});

test.each([{ n: 2 }, { n: 2 ** 30 }, { r: 1 }, { p: 2 }, { algorithm: 'pbkdf2' }])(
  'unknown parameters %j are refused before any derivation',
  async (changes) => {
    const { parameters } = await createSyncKey(services, 'ten chars!');
    const deriveKey = jest.fn();
    const changed = { ...parameters, kdf: { ...parameters.kdf, ...changes } };

    await expect(unlockSyncKey({ deriveKey }, changed, 'ten chars!')).rejects.toThrow(
      NewerFormatError,
    );
    expect(deriveKey).not.toHaveBeenCalled();
  },
);

test('the minimum passphrase length counts code points', () => {
  expect(isPassphraseLongEnough('🍅'.repeat(9))).toBe(false);
  expect(isPassphraseLongEnough('🍅'.repeat(10))).toBe(true);
});
