/** Zoom geometry. The functions are worklets, because gestures call them on the UI thread. */
import type { ScreenPoint, ScreenSize } from '@/types/geo';

const MAX_SCALE = 6;

/** A scale about the viewport's centre, followed by a translation. */
type ZoomTransform = Record<'scale' | 'x' | 'y', number>;

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Multiplies the scale by `factor`, keeping the image point under `focus` stationary. */
export function scaleAroundPoint(
  transform: ZoomTransform,
  factor: number,
  focus: ScreenPoint,
  viewport: ScreenSize,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const ratio = scale / transform.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX - (focusX - transform.x) * ratio,
    y: focusY - (focusY - transform.y) * ratio,
  };
}

/** Limits the translation, so that no image edge moves inside the viewport further than at rest. */
export function clampTranslation(
  { scale, x, y }: ZoomTransform,
  image: ScreenSize,
  viewport: ScreenSize,
): ZoomTransform {
  'worklet';
  const displayScale =
    scale * Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * displayScale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * displayScale - viewport.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
