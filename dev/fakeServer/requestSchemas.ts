import * as z from 'zod/mini';

import type { EncryptedRecord } from '@/shared/api/types';

import { parseBody, parseInput, type FakeRequest } from './http';

const email = z.pipe(z.string().check(z.trim(), z.toLowerCase()), z.email());
const base64 = z.base64().check(z.minLength(1));
const kdfParameter = z.int().check(z.positive());

export const codeRequestSchema = z.object({ email });
export const verifyRequestSchema = z.object({ email, code: z.string().check(z.regex(/^\d{6}$/)) });

export const keySchema = z.object({
  keyId: z.guid(),
  kdf: z.object({
    algorithm: z.literal('scrypt'),
    n: kdfParameter,
    r: kdfParameter,
    p: kdfParameter,
  }),
  salt: base64,
  verifier: base64,
});

export const pushQuerySchema = z.object({ keyId: z.guid() });
export const resetQuerySchema = z.partial(pushQuerySchema);
export const pullQuerySchema = z.extend(pushQuerySchema, {
  since: z.nullish(z.string().check(z.regex(/^\d+$/))),
});

const batchSchema = z.array(z.looseObject({ id: z.guid() }));
const recordSchema = z.object({
  id: z.string().check(z.toLowerCase()),
  type: z.enum(['session', 'tag', 'settings', 'active_timer']),
  updatedAt: z.pipe(
    z.iso.datetime({ offset: true }).check(z.refine((text) => Date.parse(text) >= 0)),
    z.transform((text) => new Date(text).toISOString()),
  ),
  deleted: z.boolean(),
  ciphertext: base64,
});

export function parseBatch(request: FakeRequest): EncryptedRecord[] {
  return parseBody(batchSchema, request).map((record) =>
    parseInput(recordSchema, record, `Record ${record.id}: `),
  );
}
