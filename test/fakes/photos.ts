import type { PhotoPicker, PhotoPurpose, PhotoResult, PhotoSource } from '@/services/types';

export interface FakePhotoPicker extends PhotoPicker {
  /** Each `pickPhoto` call takes the first result. An empty queue means `cancelled`. */
  queuedResults: PhotoResult[];
  /** Returned once by `recoverPendingPhoto`. */
  pendingPhotoUri: string | null;
  requests: { source: PhotoSource; purpose: PhotoPurpose }[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    queuedResults: [],
    pendingPhotoUri: null,
    requests: [],
    async pickPhoto(source, purpose) {
      picker.requests.push({ source, purpose });
      return picker.queuedResults.shift() ?? { status: 'cancelled' };
    },
    async recoverPendingPhoto() {
      const uri = picker.pendingPhotoUri;
      picker.pendingPhotoUri = null;
      return uri;
    },
  };
  return picker;
}
