import type { MediaMessageProps } from '@/components/camera/MediaMessage';
import type { ImageProblem } from '@/services/photos/loadPhotoImage';

/** `caption` is the short form, for a thumbnail. */
export const IMAGE_PROBLEMS: Record<ImageProblem, MediaMessageProps & { caption: string }> = {
  offline: {
    icon: 'cloud-off',
    tone: 'warning',
    caption: 'Offline',
    title: 'Not on this phone yet',
    message: 'This photo will download when you reconnect.',
  },
  notUploaded: {
    icon: 'hourglass-empty',
    tone: 'info',
    caption: 'On its way',
    title: 'Not uploaded yet',
    message: 'It will appear here once the phone that took it has uploaded it.',
  },
  failed: {
    icon: 'broken-image',
    tone: 'danger',
    caption: 'Not loaded',
    title: 'Could not load this photo',
    message: 'Check your connection and the free space on this phone.',
  },
};
