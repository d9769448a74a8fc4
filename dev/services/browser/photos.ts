import { calculatePhotoSize, JPEG_QUALITY } from '@/services/photo-format';
import type { PhotoPicker, PhotoPurpose } from '@/services/types';

/** Set `localStorage['dirhami.dev.photoPermission']` to `denied` to simulate a denial. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(_source, purpose) {
    if (localStorage.getItem('dirhami.dev.photoPermission') === 'denied') {
      return { status: 'denied' };
    }
    const file = await chooseImageFile();
    if (!file) return { status: 'cancelled' };
    return { status: 'picked', uri: URL.createObjectURL(await convertImage(file, purpose)) };
  },
  recoverPendingPhoto: async () => null,
};

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    // A detached input can be garbage-collected while its dialog is open.
    document.body.append(input);
    input.click();
  });
}

async function convertImage(file: File, purpose: PhotoPurpose): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = calculatePhotoSize(bitmap, purpose);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const type = purpose === 'logo' ? 'image/png' : 'image/jpeg';
  return canvas.convertToBlob({ type, quality: JPEG_QUALITY });
}
