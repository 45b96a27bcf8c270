import { useState, type ReactNode, type RefObject } from 'react';

import { RecordChoiceSheet } from '@/components/map/RecordChoiceSheet';
import type { ProjectCamera } from '@/components/map/useProjectCamera';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useErrorToast } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { CLUSTER_LAYER_ID, MARKER_LAYER_ID } from '@/services/map/assetSource';
import { resolveTap, TAP_RADIUS_PX } from '@/services/map/resolveTap';
import { SHAPE_LAYER_IDS } from '@/services/shapes/shapeSource';
import type { MapHandle, MapPress } from '@/types/mapAdapters';
import type { Asset, Shape } from '@/types/records';

const TAPPABLE_LAYER_IDS = [MARKER_LAYER_ID, CLUSTER_LAYER_ID, ...SHAPE_LAYER_IDS];

/** A tap opens an asset or a shape, expands a cluster, or asks which of several records was meant. */
export function useMapTap(
  mapRef: RefObject<MapHandle | null>,
  camera: ProjectCamera,
): { handlePress: (press: MapPress) => void; choiceSheet: ReactNode } {
  const navigation = useAppNavigation();
  const { records } = useOpenProject();
  const showError = useErrorToast();
  const [choices, setChoices] = useState<(Asset | Shape)[] | null>(null);

  function openRecord({ collection, id }: Asset | Shape): void {
    setChoices(null);
    if (collection === 'asset') navigation.navigate('AssetDetail', { assetId: id });
    else navigation.navigate('ShapeDetail', { shapeId: id });
  }

  async function openTapTarget({ point, position }: MapPress): Promise<void> {
    const features = await mapRef.current?.queryFeatures(point, TAP_RADIUS_PX, TAPPABLE_LAYER_IDS);
    const viewport = camera.tracker.live.getState();
    if (!features || !viewport) return;

    const target = resolveTap(features, position, viewport);
    if (target.kind === 'cluster') return camera.expandCluster(target.center);

    const hits = target.ids.flatMap(
      (id) => records.findRecord('asset', id) ?? records.findRecord('shape', id) ?? [],
    );
    if (hits.length > 1) setChoices(hits);
    else if (hits[0]) openRecord(hits[0]);
  }

  return {
    handlePress: (press) => void openTapTarget(press).catch(showError),
    choiceSheet: choices && (
      <RecordChoiceSheet choices={choices} onChoose={openRecord} onClose={() => setChoices(null)} />
    ),
  };
}
