import { AxiosError } from 'axios';

import { EMAIL, TestServer } from '@test/syncServer';

import { createApiClient } from './apiClient';

function createClientAnswering(status, data) {
  const adapter = async (config) => {
    const response = { status, statusText: '', headers: {}, data, config };
    if (status < 300) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  return createApiClient({ baseUrl: 'https://sync.test', adapter }, 'token');
}

afterEach(() => jest.useRealTimers());

test('a request times out after 15 seconds as unreachable', async () => {
  jest.useFakeTimers();
  const server = new TestServer();
  server.faults.delayMs = 60_000;
  const handleError = jest.fn();
  createApiClient(server.transport).requestCode(EMAIL).catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'unreachable' }));
});

test.each([
  [{ offline: true }, 'unreachable'],
  [{ forcedStatus: 401 }, 'unauthorized'],
  [{ forcedStatus: 403 }, 'forbidden'],
  [{ forcedStatus: 500 }, 'serverError'],
])('the fault %j rejects as %s', async (faults, kind) => {
  const server = new TestServer();
  const api = createApiClient(server.transport, server.fake.accounts.issueToken(EMAIL).token);
  Object.assign(server.faults, faults);

  await expect(api.getSyncKey()).rejects.toMatchObject({ name: 'ApiError', kind });
});

test.each([200, 401, 403, 404])('an HTML page with status %i is a server error', async (status) => {
  const api = createClientAnswering(status, '<html>Proxy</html>');

  await expect(api.getSyncKey()).rejects.toMatchObject({ kind: 'serverError' });
});

test('JSON that is not the API’s error format is a server error', async () => {
  const api = createClientAnswering(404, '{"message":"No route"}');

  await expect(api.getSyncKey()).rejects.toMatchObject({ kind: 'serverError' });
});

test('a build without a server address sends nothing', async () => {
  const server = new TestServer();
  const api = createApiClient({ ...server.transport, baseUrl: null });

  await expect(api.requestCode(EMAIL)).rejects.toMatchObject({ kind: 'unreachable' });
  expect(server.routes).toEqual([]);
});
