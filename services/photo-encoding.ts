import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from './device/file-store';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encodes the image at `uri` as a JPEG that fits MAX_SIDE_PIXELS. The server cannot read an iPhone's HEIC. */
export async function encodePhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, because the size that a picker reports may not include the EXIF rotation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The bitmaps are native memory, which the garbage collector frees too late for a series of photos.
  [context, original, image].forEach((sharedObject) => sharedObject.release());
  return { uri: result.uri, name: 'photo.jpg', type: 'image/jpeg' };
}
