import type { ScreenMap } from '@/navigation/paramLists';
import { MeasureScreen } from '@/screens/MeasureScreen';
import { ShapeDetailScreen } from '@/screens/ShapeDetailScreen';
import { ShapesScreen } from '@/screens/ShapesScreen';
import type { MapCamera } from '@/types/mapAdapters';

export type MeasureParamList = {
  /** `shapeId` edits a saved shape, and `assetId` starts a circle centred on that asset. */
  Measure: { mode: 'draw' | 'measure'; shapeId?: string; assetId?: string; camera?: MapCamera };
  Shapes: undefined;
  ShapeDetail: { shapeId: string };
};

export const MEASURE_SCREENS: ScreenMap<MeasureParamList> = {
  Measure: MeasureScreen,
  Shapes: ShapesScreen,
  ShapeDetail: ShapeDetailScreen,
};
