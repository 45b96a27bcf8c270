import type { ScreenMap } from '@/navigation/paramLists';
import { PhotoViewerScreen } from '@/screens/PhotoViewerScreen';

export type CaptureParamList = {
  /** Opens at `photoId` and pages through `photoIds`, which belong to the same asset. */
  PhotoViewer: { photoId: string; photoIds?: string[] };
};

export const CAPTURE_SCREENS: ScreenMap<CaptureParamList> = { PhotoViewer: PhotoViewerScreen };
