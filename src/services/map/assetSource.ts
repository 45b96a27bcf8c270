import type { FeatureCollection } from 'geojson';

import { buildFeatureCollection, buildPointFeature } from '@/services/map/geojson';
import { LABEL_FONT } from '@/services/map/labelStyle';
import { buildPointLayer } from '@/services/map/pointSource';
import { MARKER_RING_COLOR, type ThemeColors } from '@/theme/colors';
import type { MapLayer, MapSource } from '@/types/mapAdapters';
import type { Asset } from '@/types/records';

export const MARKER_LAYER_ID = 'assets-markers';
export const CLUSTER_LAYER_ID = 'assets-clusters';

const MIN_CODE_ZOOM = 14.5;
const UNCLUSTERED_RADIUS_PX = 6;
const MAX_SMALL_PROJECT_ASSET_COUNT = 300;
/** A small project shows every marker at site scale, and clusters only from far away. */
const SMALL_PROJECT_CLUSTER = { radius: 36, maxZoom: 9 };
const LARGE_PROJECT_CLUSTER = { radius: 44, maxZoom: 15 };

const IS_CLUSTER = ['has', 'point_count'];
const IS_MARKER = ['!', IS_CLUSTER];

interface AssetAppearance {
  colors: ThemeColors;
  hasCodes: boolean;
  /** Shrinks the markers to dots, so that they do not hide the heatmap. */
  hasHeatmap: boolean;
}

export function buildAssetFeatures(
  assets: readonly Asset[],
  defaultColor: string,
): FeatureCollection {
  return buildFeatureCollection(
    assets.map(({ id, lng, lat, code, color }) =>
      buildPointFeature([lng, lat], { id, code: code ?? '', color: color ?? defaultColor }),
    ),
  );
}

export function buildAssetSource(data: FeatureCollection, appearance: AssetAppearance): MapSource {
  const isSmallProject = data.features.length <= MAX_SMALL_PROJECT_ASSET_COUNT;
  return {
    id: 'assets',
    data,
    cluster: isSmallProject ? SMALL_PROJECT_CLUSTER : LARGE_PROJECT_CLUSTER,
    layers: [
      buildMarkerLayer(appearance),
      buildCodeLayer(appearance),
      ...buildClusterLayers(appearance),
    ],
  };
}

/** Every asset with its code, for a map on which each one is a snap target. */
export function buildUnclusteredAssetSource(
  data: FeatureCollection,
  colors: ThemeColors,
): MapSource {
  return {
    id: 'assets',
    data,
    layers: [
      buildPointLayer(MARKER_LAYER_ID, UNCLUSTERED_RADIUS_PX),
      buildCodeLayer({ colors, hasCodes: true, hasHeatmap: false }),
    ],
  };
}

function buildMarkerLayer({ colors, hasHeatmap }: AssetAppearance): MapLayer {
  return {
    id: MARKER_LAYER_ID,
    type: 'circle',
    filter: IS_MARKER,
    paint: {
      'circle-radius': hasHeatmap ? interpolateByZoom(0.8, 2) : interpolateByZoom(4, 9),
      'circle-color': hasHeatmap ? colors.text : ['get', 'color'],
      'circle-stroke-color': MARKER_RING_COLOR,
      'circle-stroke-width': hasHeatmap ? 0 : interpolateByZoom(1.25, 2.5),
    },
  };
}

function buildCodeLayer({ colors, hasCodes }: AssetAppearance): MapLayer {
  return {
    id: 'assets-codes',
    type: 'symbol',
    filter: IS_MARKER,
    minzoom: MIN_CODE_ZOOM,
    layout: {
      ...LABEL_FONT,
      visibility: hasCodes ? 'visible' : 'none',
      'text-field': ['get', 'code'],
      'text-size': 12,
      'text-anchor': 'top',
      'text-offset': [0, 1],
    },
    paint: { 'text-color': colors.text, 'text-halo-color': colors.surface, 'text-halo-width': 1.5 },
  };
}

function buildClusterLayers({ colors, hasHeatmap }: AssetAppearance): MapLayer[] {
  const visibility = hasHeatmap ? 'none' : 'visible';
  return [
    {
      id: CLUSTER_LAYER_ID,
      type: 'circle',
      filter: IS_CLUSTER,
      layout: { visibility },
      paint: {
        'circle-radius': ['step', ['get', 'point_count'], 14, 100, 17, 1000, 20],
        'circle-color': colors.primary,
        'circle-stroke-color': MARKER_RING_COLOR,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'assets-cluster-counts',
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        ...LABEL_FONT,
        visibility,
        'text-field': ['get', 'point_count_abbreviated'],
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.onPrimary },
    },
  ];
}

function interpolateByZoom(farValue: number, closeValue: number): unknown[] {
  return ['interpolate', ['linear'], ['zoom'], 12, farValue, 16, closeValue];
}
