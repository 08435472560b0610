import type { Middleware } from 'openapi-fetch';
import { ApiError } from '../api/api-error';
import type { SessionManager } from './session-manager';
import type { Session, SessionStore } from './session-store';

const UNAUTHORIZED_STATUS = 401;

/** A guest's request stays current after sign-in, because the account inherits the guest's data. */
function hasCurrentCredentials({ headers }: Request, { deviceId, account }: Session): boolean {
  const authorization = headers.get('Authorization');
  return (
    headers.get('X-Device-Id') === deviceId &&
    (authorization === null || authorization === `Bearer ${account?.token}`)
  );
}

export function createSessionMiddleware(store: SessionStore, manager: SessionManager): Middleware {
  return {
    // Until the guest's requests are attached, the server answers 404 for them. So each call waits
    // for the attachment, or retries a failed one, and then proceeds whatever the outcome.
    async onRequest() {
      await Promise.allSettled([manager.attachRequests()]);
    },

    async onResponse({ request, response }) {
      if (!hasCurrentCredentials(request, store.getState())) {
        throw new ApiError('unauthenticated', { detail: 'response belongs to an ended session' });
      }
      if (response.status === UNAUTHORIZED_STATUS && request.headers.has('Authorization')) {
        await manager.expireSession();
      }
    },
  };
}
