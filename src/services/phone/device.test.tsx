import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, AESSealedData } from 'expo-crypto';
import * as LocalAuthentication from 'expo-local-authentication';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { phoneBiometrics as biometrics } from './biometrics';
import { phoneConnectivity as connectivity } from './connectivity';
import { phoneCryptography as cryptography } from './cryptography';
import { phoneKeyValueStorage, phoneSecureStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ multiSet: jest.fn() }));
jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  AESEncryptionKey: { import: jest.fn() },
  AESSealedData: { fromParts: jest.fn() },
}));
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
jest.mock('expo-network');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('storage', () => {
  it('keeps secrets on this phone only', async () => {
    await phoneSecureStorage.setItem('token', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
      keychainAccessible: 'this-device-only',
    });
  });

  it('does not pass an empty batch to AsyncStorage', async () => {
    await phoneKeyValueStorage.multiSet([]);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });
});

describe('cipher', () => {
  beforeEach(() => {
    jest.mocked(aesDecryptAsync).mockResolvedValue('2K/YsdmH2YXZig==');
  });

  it('passes the IV and the rest of the ciphertext to the native module as base64', async () => {
    const cipher = await cryptography.createCipher('key');

    await cipher.decrypt('AAECAwQFBgcICQoLAID/');

    expect(AESSealedData.fromParts).toHaveBeenCalledWith('AAECAwQFBgcICQoL', 'AID/', 16);
  });

  it('decodes the plaintext as UTF-8', async () => {
    const cipher = await cryptography.createCipher('key');

    expect(await cipher.decrypt('AID/')).toBe('درهمي');
  });
});

describe('connectivity', () => {
  const listener = jest.fn();
  const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

  beforeEach(() => {
    jest.mocked(addNetworkStateListener).mockReturnValue({ remove: jest.fn() });
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  });

  it('reports the initial state', async () => {
    connectivity.subscribe(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('drops an initial state that arrives after a change', async () => {
    connectivity.subscribe(listener);
    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: true });
    await flushPromises();

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('reports online when the state cannot be read', async () => {
    jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('unavailable'));

    connectivity.subscribe(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('reports nothing after unsubscribing', async () => {
    const unsubscribe = connectivity.subscribe(listener);
    unsubscribe();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('biometrics', () => {
  it.each([
    ['no screen lock', 0, false],
    ['a passcode only', 1, true],
    ['biometrics', 3, true],
  ])('reports the enrollment of a phone with %s', async (_description, level, expected) => {
    jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(level);

    expect(await biometrics.isEnrolled()).toBe(expected);
  });

  it('reports a cancelled prompt as a failure', async () => {
    jest
      .mocked(LocalAuthentication.authenticateAsync)
      .mockResolvedValue({ success: false, error: 'user_cancel' });

    expect(await biometrics.authenticate('Unlock')).toBe(false);
  });

  it.each([
    [true, ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.preventScreenCaptureAsync],
    [false, ScreenCapture.disableAppSwitcherProtectionAsync, ScreenCapture.allowScreenCaptureAsync],
  ])('sets app switcher protection to %s', async (isEnabled, iosFunction, androidFunction) => {
    await biometrics.setAppSwitcherProtection(isEnabled);

    expect(iosFunction).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
    expect(androidFunction).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});
