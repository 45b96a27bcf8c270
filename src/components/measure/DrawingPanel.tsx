import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MapPanel } from '@/components/map/MapPanel';
import { DrawingStats } from '@/components/measure/DrawingStats';
import { ToolPicker } from '@/components/measure/ToolPicker';
import { WalkActions } from '@/components/measure/WalkActions';
import { WalkStatus } from '@/components/measure/WalkStatus';
import { MainFigure } from '@/components/shape/MainFigure';
import { UnitToggle } from '@/components/shape/UnitToggle';
import { Banner } from '@/components/shared/Banner';
import { MAX_SHAPE_VERTEX_COUNT } from '@/constants/limits';
import type { BoundaryWalk } from '@/hooks/useBoundaryWalk';
import type { DrawingCamera } from '@/hooks/useDrawingCamera';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { getPerimeterStat } from '@/services/shapes/describeShape';
import { getGeometry, setCircleRadius } from '@/services/shapes/drawing';
import type { DrawingEditor } from '@/services/shapes/DrawingEditor';
import { measureShape, type ShapeGeometry } from '@/services/shapes/measureShape';
import { SPACING } from '@/theme/metrics';
import type { UnitSystem } from '@/types/geo';
import { formatNumber } from '@/utils/formatNumber';

const VERTEX_LIMIT_MESSAGE = `A shape can have up to ${formatNumber(MAX_SHAPE_VERTEX_COUNT)} points. Save this one and start another.`;

interface DrawingPanelProps {
  editor: DrawingEditor;
  camera: DrawingCamera;
  walk: BoundaryWalk;
  geometry: ShapeGeometry;
  hasPassedStart: boolean;
  isNewShape: boolean;
  units: UnitSystem;
  onUnitsChange: (units: UnitSystem) => void;
  /** Replaced by the walk's own buttons during a walk. */
  actions: ReactNode;
}

export function DrawingPanel(props: DrawingPanelProps): ReactNode {
  const { editor, camera, walk, geometry, isNewShape, units, onUnitsChange, actions } = props;
  const tool = useStore(editor.store, ({ drawing }) => drawing.tool);
  const isOverVertexLimit = useStore(editor.store, (state) => state.isOverVertexLimit);
  const isCompact = useIsCompactWidth();

  function handleRadiusChange(radiusM: number): void {
    editor.commitDrawing(setCircleRadius(editor.drawing, radiusM));
    camera.moveCamera(camera.getFittedCamera(getGeometry(editor.drawing)));
  }

  return (
    <MapPanel footer={walk.isStarted ? <WalkActions walk={walk} /> : actions}>
      {isOverVertexLimit && <Banner tone="danger" message={VERTEX_LIMIT_MESSAGE} />}
      <View style={{ gap: isCompact ? SPACING.xs : SPACING.sm }}>
        {walk.isStarted ? (
          <WalkStatus isRecording={walk.isRecording} hasPassedStart={props.hasPassedStart} />
        ) : (
          <ToolPicker
            tool={tool}
            hasAssetsTool={isNewShape}
            hasIcons={!isCompact}
            onChange={(nextTool) => editor.commitDrawing({ ...editor.drawing, tool: nextTool })}
          />
        )}
        <MainFigure
          tool={tool}
          measurement={measureShape(geometry)}
          units={units}
          isWalking={walk.isRecording}
          // The radius takes the perimeter's position in the row below.
          detail={tool === 'circle' ? getPerimeterStat(geometry, units) : undefined}
        />
        <View style={styles.stats}>
          <DrawingStats
            tool={tool}
            geometry={geometry}
            units={units}
            isCompact={isCompact}
            onRadiusChange={handleRadiusChange}
          />
          <UnitToggle units={units} onChange={onUnitsChange} />
        </View>
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
