import { pick } from 'es-toolkit';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MAP_PANEL_OVERLAP_PX } from '@/components/map/MapPanel';
import { DrawingActions } from '@/components/measure/DrawingActions';
import { DrawingControls } from '@/components/measure/DrawingControls';
import { DrawingMap } from '@/components/measure/DrawingMap';
import { DrawingPanel } from '@/components/measure/DrawingPanel';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBoundaryWalk } from '@/hooks/useBoundaryWalk';
import { useDrawingCamera } from '@/hooks/useDrawingCamera';
import { useDrawingDraft } from '@/hooks/useDrawingDraft';
import { useDrawingEditor } from '@/hooks/useDrawingEditor';
import { usePreferences } from '@/hooks/usePreferences';
import { useProjectPositions } from '@/hooks/useProjectPositions';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { NEW_DRAWING_ID } from '@/services/drafts/drawingDraft';
import { toLngLat } from '@/services/geo/coordinates';
import { closeBoundary } from '@/services/shapes/boundaryWalk';
import { getDrawingHint } from '@/services/shapes/describeDrawing';
import { getGeometry } from '@/services/shapes/drawing';
import { createInitialDrawing, type DrawingSubject } from '@/services/shapes/initialDrawing';
import { measureShape } from '@/services/shapes/measureShape';
import { SPACING } from '@/theme/metrics';
import type { MapCamera, MapHandle } from '@/types/mapAdapters';

interface DrawingWorkspaceProps extends DrawingSubject {
  title: string;
  /** The camera of the map that the user came from. */
  originCamera?: MapCamera;
}

export function DrawingWorkspace({
  title,
  mode,
  shape,
  asset,
  originCamera,
}: DrawingWorkspaceProps): ReactNode {
  const { locationTracker } = useServices();
  const assets = useRecords((records) => records.getAssets());
  const projectPositions = useProjectPositions();
  const [units, setUnits] = useState(usePreferences().units);
  const mapRef = useRef<MapHandle>(null);
  const camera = useDrawingCamera(mapRef);
  const canCreate = usePermission('create');
  const { drawingDrafts } = useOpenProject();

  const subjectRecord = shape ?? asset;
  const recordId = subjectRecord?.id ?? NEW_DRAWING_ID;
  const initialDrawing = createInitialDrawing({ mode, shape, asset });
  const [restoredDrawing] = useState(() => drawingDrafts.findDraft(recordId)?.drawing ?? null);
  const editor = useDrawingEditor(restoredDrawing ?? initialDrawing);
  const walk = useBoundaryWalk(editor, camera.revealPosition);
  const finishDraft = useDrawingDraft(editor, {
    recordId,
    subject: subjectRecord ? pick(subjectRecord, ['collection', 'name']) : null,
    isSavable: canCreate && (mode === 'draw' || walk.isStarted),
    initialDrawing,
    restoredDrawing,
  });

  const drawing = useStore(editor.store, (state) => state.throttledPreview ?? state.drawing);
  // During a walk, the figures are those that finishing it would give.
  const measuredDrawing = useMemo(
    () => (walk.isStarted ? closeBoundary(drawing) : drawing),
    [walk.isStarted, drawing],
  );
  const geometry = useMemo(() => getGeometry(measuredDrawing), [measuredDrawing]);
  const hint = useMemo(() => getDrawingHint(drawing, assets), [drawing, assets]);
  const isRestored = drawing === restoredDrawing;
  const sharedProps = { editor, camera, units };

  const [initialView] = useState(() => {
    if (geometry.coords.length > 0) return camera.getFittedCamera(geometry);

    const fix = locationTracker.findFreshFix();
    return (
      originCamera ?? (projectPositions.length === 0 && fix ? [toLngLat(fix)] : projectPositions)
    );
  });

  function getSubtitle(): string {
    if (walk.isRecording) return 'Pause to adjust points';
    return isRestored ? 'Your unfinished drawing is back' : hint;
  }

  // A restored drawing can be far from the area that the user came to measure.
  function handleClear(): void {
    if (isRestored && originCamera) camera.moveCamera(originCamera);
  }

  return (
    <Screen title={title} subtitle={getSubtitle()} leading="close" isScrollable={false}>
      <View style={styles.mapArea}>
        <DrawingMap
          {...sharedProps}
          ref={mapRef}
          initialView={initialView}
          editedShapeId={shape?.id}
          crossingEdges={walk.isRecording ? undefined : measureShape(geometry).crossingEdges}
          isEditable={!walk.isRecording}
        />
        <DrawingControls {...sharedProps} walk={walk} />
      </View>
      <DrawingPanel
        {...sharedProps}
        walk={walk}
        geometry={geometry}
        hasPassedStart={measuredDrawing !== drawing}
        isNewShape={!shape}
        onUnitsChange={setUnits}
        actions={
          <DrawingActions
            editor={editor}
            geometry={geometry}
            shape={shape}
            units={units}
            onFinish={finishDraft}
            onClear={handleClear}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapArea: {
    flex: 1,
    padding: SPACING.md,
    paddingBottom: MAP_PANEL_OVERLAP_PX,
    overflow: 'hidden',
  },
});
