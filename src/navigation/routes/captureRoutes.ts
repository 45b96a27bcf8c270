import type { ScreenMap } from '@/navigation/paramLists';

export type CaptureParamList = {
  PhotoViewer: { photoId: string };
};

export const CAPTURE_SCREENS: ScreenMap<CaptureParamList> = {};
