import { useStore } from 'zustand';

import type { IconName } from '@/components/shared/Icon';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import type { PhotoUpload } from '@/services/photos/PhotoUploader';
import type { Tone } from '@/theme/colors';

interface UploadStatus {
  label: string;
  icon: IconName;
  tone: Tone;
  canRetry?: boolean;
}

const UPLOAD_STATUSES: Record<PhotoUpload['state'], UploadStatus> = {
  pending: { label: 'Waiting to upload', icon: 'schedule', tone: 'warning' },
  uploading: { label: 'Uploading', icon: 'cloud-upload', tone: 'info' },
  failed: { label: 'Upload failed', icon: 'error', tone: 'danger', canRetry: true },
};

/** Returns undefined for a draft and for a photo that the server has. */
export function usePhotoUpload(photoId: string): UploadStatus | undefined {
  const state = useStore(
    useOpenProject().photoUploader.uploads,
    (uploads) => uploads.find(({ photo }) => photo.id === photoId)?.state,
  );
  return state && UPLOAD_STATUSES[state];
}
