import type { ErrorBody } from './schema';

/** `UNKNOWN` marks an error response that the API did not write, such as a proxy's. */
export type ApiErrorCode = ErrorBody['code'] | 'UNKNOWN';

/** The server answered with an error status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ApiErrorCode;
  /** Technical messages by field path, such as `lines.0.quantity`. */
  readonly fields: Record<string, string>;

  constructor(status: number, body: Partial<ErrorBody> = {}) {
    super(body.message ?? `The request failed with status=${status}`);
    this.status = status;
    this.code = body.code ?? 'UNKNOWN';
    this.fields = body.fields ?? {};
  }
}

/** No complete response arrived, so the server may or may not have applied the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';

  constructor(cause?: unknown) {
    super('The request ended without a complete response', { cause });
  }
}
