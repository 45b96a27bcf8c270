import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import { readBytes } from '@/adapters/files';
import type { JpegImage } from '@/types/mediaAdapters';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;

/** Converts the image at `uri`, then deletes the temporary files, which still hold EXIF data. */
export async function importImage(uri: string): Promise<JpegImage> {
  try {
    const { uri: jpegUri, width, height } = await saveResizedJpeg(uri);
    const bytes = await readBytes(new File(jpegUri));
    deleteTemporaryFile(jpegUri);
    return { bytes, width, height };
  } finally {
    deleteTemporaryFile(uri);
  }
}

/** Encoding from the decoded bitmap drops the metadata, so a small image is encoded again too. */
async function saveResizedJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    // Only the decoded bitmap has the EXIF orientation applied to its width and height.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    if (Math.max(original.width, original.height) > MAX_SIDE_PX) {
      const isLandscape = original.width > original.height;
      context.resize(isLandscape ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
    }

    const resized = await context.renderAsync();
    nativeObjects.push(resized);
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

function deleteTemporaryFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;

  const file = new File(uri);
  if (file.exists) file.delete();
}
