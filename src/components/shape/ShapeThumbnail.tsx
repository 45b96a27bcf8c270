import { useMemo, type ReactNode } from 'react';
import Svg, { Polygon, Polyline, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { createScreenProjection, FIT_PADDING_PX } from '@/services/geo/projection';
import { fitCameraToShape } from '@/services/shapes/shapeCamera';
import { listBoundaryVertices } from '@/services/shapes/shapeGeoJson';
import { RADIUS } from '@/theme/metrics';
import type { Shape } from '@/types/records';

const TILE_SIZE = { width: 52, height: 52 };
const OUTLINE_SIZE_PX = 32;

/** The shape's own outline, north up. */
export function ShapeThumbnail({ shape }: { shape: Shape }): ReactNode {
  const { colors } = useTheme();
  const points = useMemo(() => buildSvgPoints(shape), [shape]);
  const isLine = shape.kind === 'line';
  const Outline = isLine ? Polyline : Polygon;

  return (
    <Svg {...TILE_SIZE} aria-hidden>
      <Rect {...TILE_SIZE} rx={RADIUS.control} fill={colors.linkSoft} />
      <Outline
        points={points}
        fill={isLine ? 'none' : colors.link}
        fillOpacity={0.2}
        stroke={colors.link}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function buildSvgPoints(shape: Shape): string {
  const fitSizePx = OUTLINE_SIZE_PX + 2 * FIT_PADDING_PX;
  const camera = fitCameraToShape(shape, { width: fitSizePx, height: fitSizePx });

  return listBoundaryVertices(shape)
    .map(createScreenProjection({ ...camera, ...TILE_SIZE }))
    .map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`)
    .join(' ');
}
