import createClient, { type Client } from 'openapi-fetch';

import { ApiError, type ApiErrorCode, NetworkError } from './errors';
import type { ErrorBody, paths } from './schema';

const DEFAULT_TIMEOUT_MS = 20_000;

export type ApiClient = Client<paths>;
export type Fetch = (request: Request, init: { signal: AbortSignal }) => Promise<Response>;

export interface ApiClientOptions {
  apiUrl: string;
  token: string | null;
  fetch: Fetch;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  /** Aborts every request of the client. */
  signal?: AbortSignal;
  onUnauthorized?(code: ApiErrorCode): void;
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

async function readErrorCode(response: Response): Promise<ApiErrorCode> {
  const body: Partial<ErrorBody> | null = await response
    .clone()
    .json()
    .catch(() => null);
  return body?.code ?? 'UNKNOWN';
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, token, fetch, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  async function sendRequest(request: Request): Promise<Response> {
    const signal = AbortSignal.any([
      options.signal ?? request.signal,
      AbortSignal.timeout(timeoutMs),
    ]);
    const response = await fetch(request, { signal }).catch((cause: unknown) => {
      throw new NetworkError(cause);
    });
    if (response.status === 401) options.onUnauthorized?.(await readErrorCode(response));
    return response;
  }

  return createClient<paths>({
    baseUrl: apiUrl,
    headers: createAuthorizationHeaders(token),
    fetch: sendRequest,
  });
}

/**
 * Resolves with the response's data, or rejects with an `ApiError` or a `NetworkError`.
 * Pass the call without awaiting it, so that a truncated body also becomes a `NetworkError`.
 */
export async function unwrapResponse<Data>(
  call: Promise<ApiResult<Data>> | ApiResult<Data>,
): Promise<Data> {
  const { data, error, response } = await Promise.resolve(call).catch((cause: unknown) => {
    throw cause instanceof NetworkError ? cause : new NetworkError(cause);
  });
  if (response.ok) return data as Data;
  throw new ApiError(response.status, typeof error === 'object' && error !== null ? error : {});
}
