import type { PhotoDraft, PhotoFiles } from '@/services/photos/PhotoFiles';
import type { JpegImage } from '@/types/mediaAdapters';

/** Stores `images` and passes their drafts to `onStored`. If either step fails, no file remains. */
export async function attachImages(
  files: PhotoFiles,
  images: readonly JpegImage[],
  onStored: (drafts: PhotoDraft[]) => void | Promise<void>,
): Promise<void> {
  const drafts: PhotoDraft[] = [];
  try {
    for (const image of images) drafts.push(await files.storeImage(image));
    await onStored(drafts);
  } catch (error) {
    for (const { id } of drafts) await files.removeUnsentImage(id);
    throw error;
  }
}
