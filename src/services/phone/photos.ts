import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { trackExternalActivity } from '../external-activity';
import { calculatePhotoSize, JPEG_QUALITY } from '../photo-format';
import type { PhotoPicker, PhotoPurpose, PhotoSource } from '../types';
import { moveToTemporaryFile } from './temporary-files';

// Quality 1 avoids compressing twice: convertPhoto encodes the image again.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export const phonePhotoPicker: PhotoPicker = {
  async pickPhoto(source, purpose) {
    if (!(await requestAccess(source))) return { status: 'denied' };
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const result = await trackExternalActivity(launchPicker(PICKER_OPTIONS));
    const asset = result.assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', uri: await convertPhoto(asset.uri, purpose) };
  },
  async recoverPendingPhoto(purpose) {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? convertPhoto(asset.uri, purpose) : null;
  },
};

async function requestAccess(source: PhotoSource): Promise<boolean> {
  // The system photo picker runs outside the app and needs no permission.
  if (source === 'library') return true;
  // Android reports its permission dialog as a background period.
  const permission = await trackExternalActivity(ImagePicker.requestCameraPermissionsAsync());
  return permission.granted;
}

/** Decoding applies the EXIF orientation, and encoding replaces HEIC and drops the location. */
async function convertPhoto(sourceUri: string, purpose: PhotoPurpose): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker may report a size of 0, so the size comes from the decoded image.
  const original = await context.renderAsync();
  const resized = await context.resize(calculatePhotoSize(original, purpose)).renderAsync();
  const format = purpose === 'logo' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  for (const nativeObject of [resized, original, context]) nativeObject.release();

  // The picker's full-size copy would otherwise outlive sign-out.
  if (sourceUri.startsWith(Paths.cache.uri)) new File(sourceUri).delete();
  return (await moveToTemporaryFile(uri, `photo.${format}`)).uri;
}
