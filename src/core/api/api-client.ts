import createClient, { type Client } from 'openapi-fetch';
import { ApiError } from './api-error';
import type { paths } from './schema.gen';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

/** Aborts after 15 s, plus `transferTimeMs` for a request whose body takes time to send. */
export async function fetchWithTimeout(request: Request, transferTimeMs = 0): Promise<Response> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS + transferTimeMs);
  try {
    return await fetch(request, { signal: controller.signal });
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'unreachable';
    throw new ApiError(code, { detail: String(error) });
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(
  baseUrl: string,
  getCredentialHeaders: () => Record<string, string>,
): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch: (request) => fetchWithTimeout(request) });
  client.use({
    onRequest({ request }) {
      for (const [name, value] of Object.entries(getCredentialHeaders())) {
        request.headers.set(name, value);
      }
    },
  });
  return client;
}

interface ApiResult<Data> {
  readonly data?: Data;
  // A proxy in front of the server can answer with text or other JSON instead of a problem document.
  readonly error?: Partial<Schemas['Problem']> | string | null;
  readonly response: Response;
}

/** Returns the body of a successful call, and throws an `ApiError` for any other. */
export async function unwrapResponse<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await call;
  if (response.ok) {
    return data as Data;
  }
  if (typeof error === 'object' && error?.code) {
    throw new ApiError(error.code, { ...error, status: response.status });
  }
  throw new ApiError('internal', { status: response.status });
}
