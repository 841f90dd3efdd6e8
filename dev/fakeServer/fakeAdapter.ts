import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { FakeServer } from './fakeServer';
import { HttpError, type FakeRequest, type FakeResponse } from './http';

/** The fake server has no address, but a transport without one makes no request. */
export const FAKE_SERVER_URL = 'https://sync.invalid';

export interface ServerFaults {
  delayMs: number;
  offline: boolean;
  /** 401 applies to requests with a token, 403 to the premium routes, 500 to every request. */
  forcedStatus: 401 | 403 | 500 | null;
}

export const NO_FAULTS: ServerFaults = { delayMs: 0, offline: false, forcedStatus: null };

function convertRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    token: String(config.headers.Authorization ?? '').replace('Bearer ', ''),
    query: config.params ?? {},
    body: config.data,
  };
}

function getForcedResponse(request: FakeRequest, faults: ServerFaults): FakeResponse | null {
  const { forcedStatus } = faults;
  if (forcedStatus === 500) return new HttpError('internal_error').response;
  if (forcedStatus === 401 && request.token) return new HttpError('invalid_token').response;
  if (forcedStatus === 403 && request.route.includes('/sync/')) {
    return new HttpError('premium_required').response;
  }
  return null;
}

/** One device's connection to `server`. `getFaults` is read at the start of every request. */
export function createFakeAdapter(
  server: Pick<FakeServer, 'handleRequest'>,
  getFaults: () => ServerFaults = () => NO_FAULTS,
): AxiosAdapter {
  return async (config) => {
    const faults = getFaults();
    if (faults.offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (faults.delayMs > 0) {
      const timeoutMs = config.timeout || Infinity;
      await new Promise((resolve) => setTimeout(resolve, Math.min(faults.delayMs, timeoutMs)));
      if (faults.delayMs >= timeoutMs) {
        throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED, config);
      }
    }

    const request = convertRequest(config);
    const {
      status,
      headers = {},
      body,
    } = getForcedResponse(request, faults) ?? server.handleRequest(request);
    const response = { status, statusText: '', headers, data: JSON.stringify(body) ?? '', config };
    if (config.validateStatus?.(status) === false) {
      const message = `Request failed with status code ${status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
    return response;
  };
}
