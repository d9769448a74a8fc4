import { screen } from '@testing-library/react-native';

import { type DevServer, startDevServer } from '@test/dev-server';
import { createFakeServices } from '@test/fakes';
import { TestAccount } from '@test/test-account';

import { launchApp, signIn } from './launch-app';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());

it('signs in', async () => {
  const account = await TestAccount.create(server.apiUrl);
  launchApp(createFakeServices(server.apiUrl));
  await signIn(server.apiUrl, account.email);
  expect(await screen.findByRole('tab', { name: 'More' })).toBeTruthy();
});
