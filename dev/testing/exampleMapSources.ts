import {
  buildAssetFeatures,
  buildAssetSource,
  buildUnclusteredAssetSource,
} from '@/services/map/assetSource';
import { buildHeatmapFeatures, buildHeatmapSource } from '@/services/map/heatmapSource';
import { buildPointSource } from '@/services/map/pointSource';
import { buildUserLocationSource } from '@/services/map/userLocationSource';
import { buildRouteSource } from '@/services/navigate/routeSource';
import { buildAreaSource } from '@/services/offline/areaSource';
import { buildDrawingSources } from '@/services/shapes/drawingSource';
import { buildShapeSource } from '@/services/shapes/shapeSource';
import { DARK_COLORS, DEFAULT_MARKER_COLOR, LIGHT_COLORS } from '@/theme/colors';
import type { MapSource } from '@/types/mapAdapters';
import { buildAsset, buildShape } from '@dev/testing/builders';
import { buildCircleDrawing } from '@dev/testing/geometry';

/** Every layer definition that the app draws, in each of its variants. */
export function listExampleSources(): MapSource[] {
  const assetFeatures = buildAssetFeatures([buildAsset()], DEFAULT_MARKER_COLOR);
  return [
    buildAssetSource(assetFeatures, { colors: LIGHT_COLORS, hasCodes: true, hasHeatmap: false }),
    buildAssetSource(assetFeatures, { colors: DARK_COLORS, hasCodes: false, hasHeatmap: true }),
    buildUnclusteredAssetSource(assetFeatures, LIGHT_COLORS),
    buildHeatmapSource(buildHeatmapFeatures([]), -4, 31),
    buildPointSource('points', [{ lng: 1, lat: 2, color: DEFAULT_MARKER_COLOR }], 6),
    buildUserLocationSource({ lng: 1, lat: 2, accuracyM: 3, timestamp: 0 }),
    buildRouteSource([1, 2], [3, 4], LIGHT_COLORS),
    buildAreaSource([1, 2, 3, 4], LIGHT_COLORS.highlight),
    buildShapeSource([buildShape()]),
    ...Object.values(buildDrawingSources(buildCircleDrawing(100), null)),
  ];
}
