import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import NativeShare from 'react-native-share';

import { whatsAppSharing } from '@/services/phone/whatsapp-sharing';
import { type DevServer, startDevServer } from '@test/dev-server';
import { createFakeServices } from '@test/fakes';
import { TestAccount } from '@test/test-account';

import { launchApp, pressButton, signIn, typeText } from './launch-app';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {
    isPackageInstalled: async (name: string) => ({ isInstalled: name === 'com.whatsapp' }),
    shareSingle: jest.fn(),
  },
  Social: { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' },
}));

const PDF_URI = 'file:///cache/INV-00001.pdf';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
});
afterAll(() => server.stop());
beforeEach(() => {
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
  jest.mocked(NativeShare.shareSingle).mockResolvedValue({ success: true, message: '' });
});

/** Opens INV-00001 in an app that shares through the production service. */
async function openIssuedInvoice() {
  const account = await TestAccount.create(server.apiUrl);
  const customerId = await account.createCustomer({
    phone: '050 123 4567',
    email: 'accounts@example.com',
  });
  await account.issueInvoice({ customerId });
  launchApp({ ...createFakeServices(server.apiUrl), sharing: whatsAppSharing });
  await signIn(server.apiUrl, account.email);
  fireEvent.press(await screen.findByRole('tab', { name: 'Invoices' }));
  await pressButton(/INV-00001/);
  return account;
}

it('issues an invoice, records a payment and prints its receipt', async () => {
  const account = await TestAccount.create(server.apiUrl);
  const services = createFakeServices(server.apiUrl);
  launchApp(services);
  await signIn(server.apiUrl, account.email);

  await pressButton('New invoice');
  await pressButton(/Add item/);
  await typeText('Description', 'Consultation');
  await typeText('Quantity', '2');
  await typeText('Unit price', '100');
  await pressButton('Add to invoice');
  await waitFor(() => expect(screen.queryByLabelText('Quantity')).toBeNull());
  await pressButton('Issue invoice');
  await pressButton('Confirm and issue');
  await screen.findByText('INV-00001 issued');
  await pressButton('Done');
  await pressButton('Record payment');
  await typeText('Amount received', '100');
  await pressButton('Save and create receipt');
  await pressButton('Send receipt on WhatsApp');

  await waitFor(() => expect(services.sharing.whatsAppMessages).toHaveLength(1));
  expect(services.printer.printedDocuments).toEqual([
    { fileName: 'RCT-00001.pdf', html: expect.stringContaining('110.00') },
  ]);
  expect((await account.sendRequest('GET', '/changes')).invoices).toMatchObject([
    { number: 'INV-00001', totalFils: 21000, balanceFils: 11000, status: 'partially_paid' },
  ]);
});

it('check 7: hands the PDF to WhatsApp and marks the invoice as shared', async () => {
  const account = await openIssuedInvoice();

  await pressButton('Share via WhatsApp');

  await waitFor(async () =>
    expect((await account.sendRequest('GET', '/changes')).invoices).toMatchObject([
      { status: 'sent', firstSharedAt: expect.any(String) },
    ]),
  );
  if (Platform.OS === 'android') {
    expect(NativeShare.shareSingle).toHaveBeenCalledWith(
      expect.objectContaining({ social: 'whatsapp', url: PDF_URI, type: 'application/pdf' }),
    );
  } else {
    expect(shareAsync).toHaveBeenCalledWith(
      PDF_URI,
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  }
});

it('fills in the recipient, subject, body and attachment of an email', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(composeAsync).mockResolvedValue({ status: 'sent' } as never);
  await openIssuedInvoice();

  await pressButton('Share via email');

  await waitFor(() => expect(composeAsync).toHaveBeenCalled());
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['accounts@example.com'],
    subject: 'Invoice INV-00001 from Noor Studio',
    body: expect.stringContaining('invoice INV-00001 for AED 210.00'),
    attachments: [PDF_URI],
  });
});
