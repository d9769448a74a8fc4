import { canOpenURL, openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import NativeShare from 'react-native-share';

import { wasBackgroundedByExternalActivity } from '../external-activity';
import { whatsAppSharing as sharing } from './whatsapp-sharing';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { isPackageInstalled: jest.fn(), shareSingle: jest.fn() },
  Social: { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' },
}));

const attachment = {
  uri: 'file:///cache/INV-00001.pdf',
  name: 'INV-00001.pdf',
  mimeType: 'application/pdf',
};
const expectedShareSheetArguments = [
  'file:///cache/INV-00001.pdf',
  { mimeType: 'application/pdf', dialogTitle: 'INV-00001.pdf' },
];

function installPackages(...packageNames: string[]) {
  jest.mocked(NativeShare.isPackageInstalled).mockImplementation(async (packageName) => ({
    isInstalled: packageNames.includes(packageName),
    message: '',
  }));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(shareAsync).mockResolvedValue();
  jest.mocked(openURL).mockResolvedValue(true);
  jest.mocked(composeAsync).mockResolvedValue({ status: 'cancelled' } as never);
  jest.mocked(NativeShare.shareSingle).mockResolvedValue({ success: true, message: '' });
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
});

it('marks the share sheet as an external activity', async () => {
  const result = sharing.shareFile(attachment);

  expect(wasBackgroundedByExternalActivity(Date.now())).toBe(true);
  await result;
});

describe('WhatsApp with an attachment', () => {
  const message = { phoneDigits: '971501234567', text: 'Your invoice', attachment };

  it('uses the share sheet when WhatsApp is not installed', async () => {
    installPackages();

    await sharing.sendWhatsApp(message);

    expect(shareAsync).toHaveBeenCalledWith(...expectedShareSheetArguments);
    expect(NativeShare.shareSingle).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'ios') {
    it('uses the share sheet without the Android-only package query', async () => {
      installPackages('com.whatsapp');

      await sharing.sendWhatsApp(message);

      expect(shareAsync).toHaveBeenCalledWith(...expectedShareSheetArguments);
      expect(NativeShare.isPackageInstalled).not.toHaveBeenCalled();
    });
    return;
  }

  it.each([
    [['com.whatsapp'], 'whatsapp'],
    [['com.whatsapp.w4b'], 'whatsappbusiness'],
    [['com.whatsapp', 'com.whatsapp.w4b'], 'whatsappbusiness'],
  ])('with packages %j opens the chat in %s with the PDF', async (packageNames, social) => {
    installPackages(...packageNames);

    await sharing.sendWhatsApp(message);

    expect(NativeShare.shareSingle).toHaveBeenCalledWith({
      social,
      url: 'file:///cache/INV-00001.pdf',
      type: 'application/pdf',
      message: 'Your invoice',
      whatsAppNumber: '971501234567',
    });
  });

  it('omits whatsAppNumber when there is no phone number', async () => {
    installPackages('com.whatsapp');

    await sharing.sendWhatsApp({ ...message, phoneDigits: null });

    const options = jest.mocked(NativeShare.shareSingle).mock.lastCall?.[0];
    expect(options).not.toHaveProperty('whatsAppNumber');
  });
});

describe('WhatsApp with text only', () => {
  it.each([
    ['971501234567', 'whatsapp://send?phone=971501234567&text=A%20%26%20B%20%231'],
    [null, 'whatsapp://send?text=A%20%26%20B%20%231'],
  ])('opens an encoded link for phoneDigits=%s', async (phoneDigits, expectedUrl) => {
    jest.mocked(canOpenURL).mockResolvedValue(true);

    await sharing.sendWhatsApp({ phoneDigits, text: 'A & B #1' });

    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('uses the share sheet when WhatsApp is not installed', async () => {
    jest.mocked(canOpenURL).mockResolvedValue(false);

    await sharing.sendWhatsApp({ phoneDigits: null, text: 'Reminder' });

    expect(Share.share).toHaveBeenCalledWith({ message: 'Reminder' }, {});
  });
});

describe('email', () => {
  const message = { recipient: 'accounts@example.com', subject: 'Invoice', body: 'Hello' };

  it('opens the composer with the recipient and the attachment', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);

    await sharing.sendEmail({ ...message, attachment });

    expect(composeAsync).toHaveBeenCalledWith({
      recipients: ['accounts@example.com'],
      subject: 'Invoice',
      body: 'Hello',
      attachments: ['file:///cache/INV-00001.pdf'],
    });
  });

  it('shares the attachment when no mail account is set up', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await sharing.sendEmail({ ...message, attachment });

    expect(shareAsync).toHaveBeenCalledWith(...expectedShareSheetArguments);
  });

  it('shares the text when there is no mail account and no attachment', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await sharing.sendEmail(message);

    expect(Share.share).toHaveBeenCalledWith(
      { message: 'Hello', title: 'Invoice' },
      { subject: 'Invoice' },
    );
  });
});
