import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { buildFileName } from '@/services/export/fileName';
import { buildFeatureCollection } from '@/services/map/geojson';
import { buildShapeFeature } from '@/services/shapes/shapeGeoJson';
import type { Shape } from '@/types/records';
import { encodeJson } from '@/utils/bytes';

/** Opens the share sheet with `shape` as a GeoJSON file. */
export function useShareShape(shape: Shape): { run: () => void; isRunning: boolean } {
  const adapters = useAdapters();

  return useAction(async () =>
    adapters.shareFile({
      name: buildFileName(shape.name, 'shape', 'geojson'),
      mimeType: 'application/geo+json',
      bytes: encodeJson(buildFeatureCollection([buildShapeFeature(shape)])),
    }),
  );
}
