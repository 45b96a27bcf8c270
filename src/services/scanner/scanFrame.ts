import { meanBy } from 'es-toolkit';

import type { DetectedCode } from '@/types/mediaAdapters';

/** The side of the centred, square scan frame, as a fraction of the camera view's shorter side. */
export const FRAME_SIDE_FRACTION = 0.64;

/**
 * Tests the code's centre, so a barcode wider than the frame still counts. A code with no reported
 * position counts too, or its symbology could never be scanned.
 */
export function isInsideFrame({ corners, viewSize: { width, height } }: DetectedCode): boolean {
  if (corners.length === 0) return true;

  const maxOffset = (Math.min(width, height) * FRAME_SIDE_FRACTION) / 2;
  const offsetX = meanBy(corners, ({ x }) => x) - width / 2;
  const offsetY = meanBy(corners, ({ y }) => y) - height / 2;
  return Math.abs(offsetX) <= maxOffset && Math.abs(offsetY) <= maxOffset;
}
