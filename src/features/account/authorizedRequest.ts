import { createApiClient, type ApiClient } from '@/shared/api/apiClient';
import { ApiError, isApiError } from '@/shared/api/apiError';
import type { Services } from '@/shared/services/services';

import { markTokenRejected, readAccountSession } from './accountSession';

export type AccountServices = Pick<Services, 'secureStore' | 'transport' | 'clock'>;

/** Calls `sendRequest` with the stored token, and records a 401 response in the session. */
export async function sendAuthorizedRequest<Result>(
  { secureStore, transport, clock }: AccountServices,
  sendRequest: (api: ApiClient) => Promise<Result>,
): Promise<Result> {
  const session = await readAccountSession(secureStore);
  if (!session || session.rejectedAt !== null) {
    throw new ApiError('unauthorized', 'The device has no valid token');
  }
  try {
    return await sendRequest(createApiClient(transport, session.token));
  } catch (error) {
    if (isApiError(error, 'unauthorized')) {
      await markTokenRejected(secureStore, session.token, clock.now());
    }
    throw error;
  }
}
