import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

// A limit on the area, not on the longer side, keeps a long and narrow receipt legible.
const MAX_PIXEL_COUNT = 3_000_000;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

/** Returns the URI of the picker's copy in the cache directory, or null if the worker cancels. */
export async function pickReceiptPhoto(source: PhotoSource): Promise<string | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const result = await launchPicker({ mediaTypes: ['images'] });
  return result.assets?.[0]?.uri ?? null;
}

/** Returns the URI of a JPEG in the cache directory. */
export async function downscalePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The size that the picker reports can be zero, so it is read from the decoded image.
  const original = await context.renderAsync();
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (original.width * original.height));
  if (scale < 1) {
    context.resize({ width: Math.round(original.width * scale) });
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, image].forEach((nativeObject) => nativeObject.release());
  return file.uri;
}
