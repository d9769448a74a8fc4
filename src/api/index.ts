export { createApiClient, createAuthorizationHeaders, unwrapResponse } from './client';
export type { ApiClient, ApiClientOptions, Fetch } from './client';
export { ApiError, NetworkError } from './errors';
export type { ApiErrorCode } from './errors';
