import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/components/ui/toast';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';
import type { PhotoPurpose, PhotoResult, PhotoSource } from '@/services/types';
import { useUserStorage } from '@/sync';

/** Stored while the picker is open, so that a recovered receipt never becomes the logo. */
const PENDING_PURPOSE_KEY = 'pendingPhotoPurpose';

/** Returns a function that opens the picker in a way that `usePendingPhoto` can recover from. */
export function usePickPhoto(purpose: PhotoPurpose): (source: PhotoSource) => Promise<PhotoResult> {
  const { photos } = useServices();
  const storage = useUserStorage();
  return async (source) => {
    await storage.setValue(PENDING_PURPOSE_KEY, purpose);
    try {
      return await photos.pickPhoto(source, purpose);
    } finally {
      await storage.removeValue(PENDING_PURPOSE_KEY);
    }
  };
}

/**
 * Android may destroy the app while the camera is open. When the form next mounts, this passes that
 * photo's temporary URI to `onRecovered` and tells the user.
 */
export function usePendingPhoto(
  purpose: PhotoPurpose,
  onRecovered: (temporaryUri: string) => unknown,
): void {
  const { t } = useTranslation();
  const { photos } = useServices();
  const storage = useUserStorage();

  const recoverPhoto = useEffectEvent(async () => {
    try {
      if ((await storage.getValue<PhotoPurpose>(PENDING_PURPOSE_KEY)) !== purpose) return;
      await storage.removeValue(PENDING_PURPOSE_KEY);
      const uri = await photos.recoverPendingPhoto(purpose);
      if (!uri) return;
      await onRecovered(uri);
      showToast({ message: t('photos.recovered') });
    } catch {
      showToast({ message: t('photos.failed'), isError: true });
    }
  });

  useEffect(() => void recoverPhoto(), []);
}
