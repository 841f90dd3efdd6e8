import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import type { HttpTransport } from '@/shared/services/httpTransport';
import { SECOND_MS } from '@/shared/time';

import { ApiError, convertAxiosError } from './apiError';
import type { paths } from './schema';
import type {
  AccountResponse,
  EncryptedRecord,
  KeyParameters,
  PullResponse,
  VerifyRequest,
  VerifyResponse,
} from './types';

const TIMEOUT_MS = 15 * SECOND_MS;

/** One method for each operation of the OpenAPI file. Each rejects with an `ApiError`. */
export interface ApiClient {
  requestCode(email: string): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<VerifyResponse>;
  revokeToken(): Promise<void>;
  getAccount(): Promise<AccountResponse>;
  deleteAccount(): Promise<void>;
  getSyncKey(): Promise<KeyParameters>;
  createSyncKey(key: KeyParameters): Promise<KeyParameters>;
  pushRecords(keyId: string, records: EncryptedRecord[]): Promise<void>;
  /** Returns the page after the cursor `since`, or the first page when it is `null`. */
  pullRecords(keyId: string, since: string | null): Promise<PullResponse>;
  /** Deletes the records and the key. With `keyId`, only if that key is current. */
  resetSync(keyId?: string): Promise<void>;
}

type Method = 'get' | 'post' | 'put' | 'delete';
type JsonContent<Body> = { content: { 'application/json': Body } };

/** The query and the body that the OpenAPI file declares for `Operation`. */
type RequestOptions<Operation> = {
  params?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
  data?: Operation extends { requestBody: JsonContent<infer Body> } ? Body : never;
};

type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;

/** The app's only HTTP client. `token` is the bearer token, absent before sign-in. */
export function createApiClient(
  { baseUrl, adapter }: Pick<HttpTransport, 'baseUrl' | 'adapter'>,
  token?: string,
): ApiClient {
  const http = create({
    baseURL: baseUrl ?? undefined,
    adapter,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // Together these reject a body that is not JSON instead of returning it as a string.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function sendRequest<Path extends keyof paths, M extends Method>(
    method: M,
    url: Path,
    options: RequestOptions<paths[Path][M]> = {},
  ): Promise<ResponseBody<paths[Path][M]>> {
    if (baseUrl === null) throw new ApiError('unreachable', 'The transport has no baseUrl');
    const config: AxiosRequestConfig = { method, url, ...options };
    try {
      return (await http.request(config)).data;
    } catch (error) {
      throw isAxiosError(error) ? convertAxiosError(error) : error;
    }
  }

  return {
    requestCode: (email) => sendRequest('post', '/auth/code', { data: { email } }),
    verifyCode: (request) => sendRequest('post', '/auth/verify', { data: request }),
    revokeToken: () => sendRequest('post', '/auth/logout'),
    getAccount: () => sendRequest('get', '/account'),
    deleteAccount: () => sendRequest('delete', '/account'),
    getSyncKey: () => sendRequest('get', '/sync/key'),
    createSyncKey: (key) => sendRequest('put', '/sync/key', { data: key }),
    pushRecords: (keyId, records) =>
      sendRequest('post', '/sync/push', { params: { keyId }, data: records }),
    pullRecords: (keyId, since) => sendRequest('get', '/sync/pull', { params: { keyId, since } }),
    resetSync: (keyId) => sendRequest('delete', '/sync', { params: { keyId } }),
  };
}
