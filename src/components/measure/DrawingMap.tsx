import { useMemo, type ReactNode, type Ref } from 'react';
import { useStore } from 'zustand';

import { BaseMap, type BaseMapProps } from '@/components/map/BaseMap';
import { MAP_PANEL_OVERLAP_PX } from '@/components/map/MapPanel';
import { DrawingHandles } from '@/components/measure/DrawingHandles';
import { SegmentOverlay } from '@/components/measure/SegmentOverlay';
import { useTheme } from '@/contexts/ThemeContext';
import type { DrawingCamera } from '@/hooks/useDrawingCamera';
import { useLocation } from '@/hooks/useLocation';
import { useRecords } from '@/hooks/useRecords';
import type { Segment } from '@/services/geo/coordinates';
import { buildAssetFeatures, buildUnclusteredAssetSource } from '@/services/map/assetSource';
import { buildUserLocationSource } from '@/services/map/userLocationSource';
import { applyMapPress } from '@/services/shapes/addPosition';
import { usesVertices } from '@/services/shapes/drawing';
import type { DrawingEditor } from '@/services/shapes/DrawingEditor';
import { buildDrawingSources } from '@/services/shapes/drawingSource';
import { buildShapeSource } from '@/services/shapes/shapeSource';
import { listSnapTargets } from '@/services/shapes/snapping';
import type { UnitSystem } from '@/types/geo';
import type { MapHandle, MapPress } from '@/types/mapAdapters';

interface DrawingMapProps extends Pick<BaseMapProps, 'initialView'> {
  ref: Ref<MapHandle>;
  editor: DrawingEditor;
  camera: DrawingCamera;
  units: UnitSystem;
  /** The saved shape that the drawing replaces. It is not drawn or snapped to. */
  editedShapeId?: string;
  crossingEdges?: readonly Segment[];
  /** False ignores taps and drags, so a stray touch cannot change a boundary during a walk. */
  isEditable: boolean;
}

/** The only part of the screen that renders on every frame of a drag. */
export function DrawingMap({ ref, ...props }: DrawingMapProps): ReactNode {
  const { editor, camera, units, initialView, editedShapeId, crossingEdges, isEditable } = props;
  const { drawing, preview, selectedIndex } = useStore(editor.store);
  const assets = useRecords((records) => records.getAssets());
  const shapes = useRecords((records) => records.getShapes());
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  const { colors } = useTheme();
  const { fix } = useLocation();

  const otherShapes = useMemo(
    () => shapes.filter(({ id }) => id !== editedShapeId),
    [shapes, editedShapeId],
  );
  const snapTargets = useMemo(() => listSnapTargets(assets, otherShapes), [assets, otherShapes]);

  const shapeSource = useMemo(() => buildShapeSource(otherShapes), [otherShapes]);
  const assetSource = useMemo(
    () => buildUnclusteredAssetSource(buildAssetFeatures(assets, defaultColor), colors),
    [assets, defaultColor, colors],
  );
  const locationSource = useMemo(() => buildUserLocationSource(fix), [fix]);
  // `crossingEdges` is throttled, so during a drag it would lag behind the outline.
  const { fill, outline } = useMemo(
    () => buildDrawingSources(preview ?? drawing, selectedIndex, preview ? [] : crossingEdges),
    [preview, drawing, selectedIndex, crossingEdges],
  );
  const sources = useMemo(
    () => [shapeSource, fill, assetSource, locationSource, outline],
    [shapeSource, fill, assetSource, locationSource, outline],
  );

  function handlePress(press: MapPress): void {
    const viewport = camera.tracker.live.getState();
    if (!viewport || !isEditable) return;

    editor.commitDrawing(applyMapPress(editor.drawing, press, { viewport, units, snapTargets }));
  }

  return (
    <>
      <BaseMap
        ref={ref}
        label="Drawing map"
        sources={sources}
        initialView={initialView}
        bottomInsetPx={MAP_PANEL_OVERLAP_PX}
        // A second finger on the map must not pan it during a drag.
        isInteractive={preview === null}
        onPress={handlePress}
        onViewportChange={camera.tracker.setViewport}
      />
      {camera.idleViewport && (
        <SegmentOverlay
          hasMidpoints={isEditable && usesVertices(drawing.tool)}
          drawing={preview ?? drawing}
          viewport={camera.idleViewport}
          units={units}
        />
      )}
      <DrawingHandles
        editor={editor}
        viewport={isEditable ? camera.idleViewport : null}
        snapTargets={snapTargets}
      />
    </>
  );
}
