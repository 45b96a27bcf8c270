import { hasErrorCode } from '@/api/errors';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import type { ProjectSession } from '@/services/projects/ProjectSession';

/** `notUploaded` means that the record has reached the server and its image has not. */
export type ImageProblem = 'offline' | 'notUploaded' | 'failed';

type PhotoImage = { uri: string; problem?: undefined } | { uri?: undefined; problem: ImageProblem };

export async function loadPhotoImage(
  { photoFiles, context }: ProjectSession,
  photo: PhotoDraft,
): Promise<PhotoImage> {
  try {
    return { uri: await photoFiles.loadImageUri(photo) };
  } catch (error) {
    if (!context.connectivity.getState().isOnline) return { problem: 'offline' };
    return { problem: hasErrorCode(error, 'not_found') ? 'notUploaded' : 'failed' };
  }
}
