import { createApiClient, unwrapResponse, type ApiClientOptions, type Fetch } from './client';
import { NetworkError } from './errors';

function getAccount(fetch: Fetch, options: Partial<ApiClientOptions> = {}) {
  const api = createApiClient({ apiUrl: 'http://127.0.0.1', token: 'token-1', fetch, ...options });
  return unwrapResponse(api.GET('/account'));
}

const echoAuthorization: Fetch = async ({ headers }) =>
  Response.json({ authorization: headers.get('Authorization') });

it('sends the bearer token', async () => {
  expect(await getAccount(echoAuthorization)).toEqual({ authorization: 'Bearer token-1' });
});

it('sends no authorization header without a token', async () => {
  expect(await getAccount(echoAuthorization, { token: null })).toEqual({ authorization: null });
});

it('rejects with the status, code and fields of an error body', async () => {
  const body = { code: 'VALIDATION', message: 'Invalid', fields: { trn: 'Too short' } };

  const result = getAccount(async () => Response.json(body, { status: 422 }));

  await expect(result).rejects.toMatchObject({ name: 'ApiError', status: 422, ...body });
});

it('gives the code UNKNOWN to an error page from a proxy', async () => {
  const result = getAccount(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(result).rejects.toMatchObject({ status: 502, code: 'UNKNOWN', fields: {} });
});

it('reports the page of a captive portal as a network error', async () => {
  const result = getAccount(async () => new Response('<h1>Hotel Wi-Fi</h1>'));

  await expect(result).rejects.toBeInstanceOf(NetworkError);
});

it('aborts a request at the timeout', async () => {
  const waitForAbort: Fetch = (_, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  await expect(getAccount(waitForAbort, { timeoutMs: 1 })).rejects.toBeInstanceOf(NetworkError);
});

it('calls onUnauthorized for a 401', async () => {
  const onUnauthorized = jest.fn();

  const result = getAccount(async () => Response.json({}, { status: 401 }), { onUnauthorized });

  await expect(result).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});
