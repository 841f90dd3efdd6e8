import type { components } from './schema';

type Schemas = components['schemas'];

export type AccountResponse = Schemas['AccountResponse'];
export type EncryptedRecord = Schemas['EncryptedRecord'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type KeyParameters = Schemas['KeyParameters'];
export type PullResponse = Schemas['PullResponse'];
export type VerifyRequest = Schemas['VerifyRequest'];
export type VerifyResponse = Schemas['VerifyResponse'];
