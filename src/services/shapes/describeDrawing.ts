import { MAX_NAME_LENGTH } from '@/constants/limits';
import { toLngLat } from '@/services/geo/coordinates';
import { getDistanceM } from '@/services/geo/measurement';
import { BOUNDARY_TOLERANCE_M } from '@/services/geo/polygon';
import { TOOL_LABELS } from '@/services/shapes/describeShape';
import { getGeometry, type Drawing } from '@/services/shapes/drawing';
import { formatRadius } from '@/services/shapes/radius';
import type { UnitSystem } from '@/types/geo';
import type { Asset, Shape } from '@/types/records';
import { formatCount } from '@/utils/formatNumber';

/** The line under the screen's title: what the drawing is anchored to, or what to do next. */
export function getDrawingHint(drawing: Drawing, assets: readonly Asset[]): string {
  if (drawing.tool === 'assets') return describeEndpoints(drawing);
  if (drawing.tool !== 'circle') return 'Tap to add a point, drag to adjust';
  if (!drawing.circle) return 'Set a centre, then a radius';

  const centerAsset = findCenterAsset(drawing, assets);
  return centerAsset
    ? `Centred on ${getAssetLabel(centerAsset)}`
    : 'Drag the edge, or type a radius';
}

/** Examples: `12 unsaved points`, `Unsaved circle`. */
export function describeDraft({ tool, circle, vertices }: Drawing): string {
  const isCircle = circle && (tool === 'circle' || vertices.length === 0);
  return isCircle ? 'Unsaved circle' : formatCount(vertices.length, 'unsaved point');
}

/** Examples: `Polygon 3`, `200 m around T-098`, `T-014 to T-020`. */
export function suggestShapeName(
  drawing: Drawing,
  {
    assets,
    shapes,
    units,
  }: { assets: readonly Asset[]; shapes: readonly Shape[]; units: UnitSystem },
): string {
  if (drawing.tool === 'assets') return describeEndpoints(drawing).slice(0, MAX_NAME_LENGTH);

  const { kind, radiusM } = getGeometry(drawing);
  const centerAsset = findCenterAsset(drawing, assets);
  if (radiusM && centerAsset) {
    return `${formatRadius(radiusM, units)} around ${getAssetLabel(centerAsset)}`.slice(
      0,
      MAX_NAME_LENGTH,
    );
  }

  const names = new Set(shapes.map(({ name }) => name));
  let sequenceNumber = 1;
  while (names.has(`${TOOL_LABELS[kind]} ${sequenceNumber}`)) sequenceNumber += 1;
  return `${TOOL_LABELS[kind]} ${sequenceNumber}`;
}

function describeEndpoints({ endpoints }: Drawing): string {
  const [from, to] = endpoints.map(getAssetLabel);
  if (!from) return 'Distance between assets';
  return to ? `${from} to ${to}` : `From ${from}: now tap another asset`;
}

function findCenterAsset({ circle }: Drawing, assets: readonly Asset[]): Asset | undefined {
  if (!circle) return undefined;

  return assets.find(
    (asset) => getDistanceM(circle.center, toLngLat(asset)) <= BOUNDARY_TOLERANCE_M,
  );
}

function getAssetLabel({ code, name }: Asset): string {
  return code ?? name;
}
