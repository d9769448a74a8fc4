import { fireEvent, screen } from '@testing-library/react-native';

import { type DevServer, startDevServer } from '@test/dev-server';
import { createFakeServices } from '@test/fakes';
import { TestAccount } from '@test/test-account';

import { launchApp, signIn } from './launch-app';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());

it('describes the VAT chart to a screen reader', async () => {
  const account = await TestAccount.create(server.apiUrl);
  await account.issueInvoice();
  launchApp(createFakeServices(server.apiUrl));
  await signIn(server.apiUrl, account.email);

  fireEvent.press(await screen.findByRole('tab', { name: 'Reports' }));

  const chart = await screen.findByRole('image', { name: /Output AED 10\.00, Input AED 0\.00\./ });
  expect(chart).toBeOnTheScreen();
});
