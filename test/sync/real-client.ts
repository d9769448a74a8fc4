import WebSocket from 'ws';

import { createApiClient, unwrapResponse, type Fetch } from '@/api';
import type { Socket } from '@/sync/engine/sync-services';
import { readSignInCode } from '@test/test-account';

import { TestClient } from './test-client';

/** Node 20 has no global WebSocket. The `ws` package has the same interface, with other types. */
export function createNodeSocket(url: string): Socket {
  const socket = new WebSocket(url);
  // `ws` throws an error that has no listener. The close event that follows reports the failure.
  socket.on('error', () => undefined);
  return socket as unknown as Socket;
}

/** Signs `client` in on the dev server, with the code from its mail sink. */
export async function signInWithCode(
  client: TestClient,
  email: string,
  apiUrl = client.services.apiUrl,
): Promise<void> {
  const api = createApiClient({ apiUrl, token: null, fetch });
  await unwrapResponse(api.POST('/auth/code', { body: { email } }));
  const body = { email, code: await readSignInCode(apiUrl, email) };
  const { token, account } = await unwrapResponse(api.POST('/auth/verify', { body }));
  await client.signIn(token, account);
}

/** A signed-in client of the dev server. Pass `clientFetch` to inject network faults. */
export async function createRealClient(
  { apiUrl, email }: { apiUrl: string; email: string },
  clientFetch: Fetch = fetch,
): Promise<TestClient> {
  const client = new TestClient({ apiUrl, fetch: clientFetch, createSocket: createNodeSocket });
  await signInWithCode(client, email);
  return client;
}
