import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/services/context';
import type { PhotoPurpose } from '@/services/types';
import { createFakeServices, type FakeServices } from '@test/fakes';

import { usePendingPhoto, usePickPhoto } from './use-pending-photo';

const mockValues = new Map<string, unknown>();
jest.mock('@/sync', () => ({
  useUserStorage: () => ({
    getValue: async (key: string) => mockValues.get(key) ?? null,
    setValue: async (key: string, value: unknown) => mockValues.set(key, value),
    removeValue: async (key: string) => mockValues.delete(key),
  }),
}));

let services: FakeServices;

function Providers({ children }: { children: ReactNode }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

function mountForm(purpose: PhotoPurpose) {
  const onRecovered = jest.fn();
  renderHook(() => usePendingPhoto(purpose, onRecovered), { wrapper: Providers });
  return onRecovered;
}

it('gives an interrupted photo only to a form with the same purpose', async () => {
  services = createFakeServices();
  services.photos.pickPhoto = () => new Promise(() => undefined);
  const { result } = renderHook(() => usePickPhoto('receipt'), { wrapper: Providers });
  void result.current('camera');
  services.photos.pendingPhotoUri = 'file:///photo.jpeg';

  const onLogoRecovered = mountForm('logo');
  const onReceiptRecovered = mountForm('receipt');

  await waitFor(() => expect(onReceiptRecovered).toHaveBeenCalledWith('file:///photo.jpeg'));
  expect(onLogoRecovered).not.toHaveBeenCalled();
});
