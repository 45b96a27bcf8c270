import { createScreenProjection, FIT_PADDING_PX } from '@/services/geo/projection';
import { fitCameraInside } from '@/services/map/viewport';
import type { LngLat, ScreenSize } from '@/types/geo';
import type { MapCamera } from '@/types/mapAdapters';

/** The part of each top corner in which a toolbar would hide a marker. */
const TOOLBAR_SIZE: ScreenSize = { width: 76, height: 224 };

/** Fits `positions` to the Map tab's full width or, if a toolbar would hide one, between the two. */
export function fitProjectCamera(
  positions: readonly LngLat[],
  { width, height }: ScreenSize,
  bottomInsetPx: number,
): MapCamera {
  const fullWidthCamera = fitCameraInside(positions, { width, height }, { bottom: bottomInsetPx });
  const hasHiddenPosition = positions
    .map(createScreenProjection({ ...fullWidthCamera, width, height }))
    .some(({ x, y }) => Math.min(x, width - x) < TOOLBAR_SIZE.width && y < TOOLBAR_SIZE.height);
  if (!hasHiddenPosition) return fullWidthCamera;

  const insets = { bottom: bottomInsetPx, horizontal: TOOLBAR_SIZE.width - FIT_PADDING_PX };
  return fitCameraInside(positions, { width, height }, insets);
}
