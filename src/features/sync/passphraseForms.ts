import * as z from 'zod/mini';

import { isPassphraseLongEnough } from './encryption/passphrase';
import { strings } from './strings';

export const createPassphraseSchema = z
  .object({
    passphrase: z
      .string()
      .check(z.refine(isPassphraseLongEnough, strings.createPassphrase.tooShort)),
    repetition: z.string(),
  })
  .check(
    z.refine(({ passphrase, repetition }) => passphrase === repetition, {
      path: ['repetition'],
      error: strings.createPassphrase.mismatch,
    }),
  );

export const enterPassphraseSchema = z.object({
  passphrase: z.string().check(z.minLength(1, strings.enterPassphrase.required)),
});
