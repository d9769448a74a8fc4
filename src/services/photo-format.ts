import type { PhotoPurpose } from './types';

export interface ImageSize {
  width: number;
  height: number;
}

/** A logo is embedded in every document, so it is smaller than a receipt. */
const MAXIMUM_EDGE_PIXELS: Record<PhotoPurpose, number> = { logo: 600, receipt: 2400 };

export const JPEG_QUALITY = 0.8;

/** Reduces `size` to the limit for `purpose`, keeping its aspect ratio. Never enlarges. */
export function calculatePhotoSize({ width, height }: ImageSize, purpose: PhotoPurpose): ImageSize {
  const scale = Math.min(1, MAXIMUM_EDGE_PIXELS[purpose] / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
