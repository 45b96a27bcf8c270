import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AccuracyChip } from '@/components/location/AccuracyChip';
import { BaseLayerPicker } from '@/components/map/BaseLayerPicker';
import { MapButtonGroup } from '@/components/map/MapButtonGroup';
import { MapControlLayout } from '@/components/map/MapControlLayout';
import { EndpointPickerButton } from '@/components/measure/EndpointPickerButton';
import { GpsButtons } from '@/components/measure/GpsButtons';
import { Chip } from '@/components/shared/Chip';
import { Sheet } from '@/components/shared/Sheet';
import type { BoundaryWalk } from '@/hooks/useBoundaryWalk';
import type { DrawingCamera } from '@/hooks/useDrawingCamera';
import { useLocation } from '@/hooks/useLocation';
import { removeVertex, type Drawing } from '@/services/shapes/drawing';
import type { DrawingEditor } from '@/services/shapes/DrawingEditor';
import { FLOATING_SHADOW } from '@/theme/metrics';
import type { UnitSystem } from '@/types/geo';

interface DrawingControlsProps {
  editor: DrawingEditor;
  camera: DrawingCamera;
  walk: BoundaryWalk;
  units: UnitSystem;
}

/** The buttons over the map: layers on the left, and the capture tools on the right. */
export function DrawingControls(props: DrawingControlsProps): ReactNode {
  const { editor, camera, walk } = props;
  const tool = useStore(editor.store, ({ drawing }) => drawing.tool);
  // A walk appends to a line or polygon, so undo and redo must not switch the tool during one.
  const canRestore = (drawing?: Drawing) =>
    drawing !== undefined && (!walk.isStarted || drawing.tool === tool);
  const canUndo = useStore(editor.store, ({ undoStack }) => canRestore(undoStack[0]));
  const canRedo = useStore(editor.store, ({ redoStack }) => canRestore(redoStack[0]));
  const selectedIndex = useStore(editor.store, (state) =>
    state.preview ? null : state.selectedIndex,
  );
  const { fix, permission } = useLocation();
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false);

  return (
    <MapControlLayout
      left={
        <MapButtonGroup
          buttons={[
            { icon: 'layers', label: 'Map layers', onPress: () => setIsLayerSheetOpen(true) },
          ]}
        />
      }
      right={
        <>
          <MapButtonGroup
            buttons={[
              {
                icon: 'undo',
                label: 'Undo',
                isDisabled: !canUndo,
                onPress: () => editor.undoEdit(),
              },
              {
                icon: 'redo',
                label: 'Redo',
                isDisabled: !canRedo,
                onPress: () => editor.redoEdit(),
              },
            ]}
          />
          {tool === 'assets' ? (
            <EndpointPickerButton editor={editor} camera={camera} />
          ) : (
            <GpsButtons {...props} tool={tool} />
          )}
        </>
      }
    >
      {selectedIndex !== null && (
        <Chip
          icon="delete-outline"
          label="Delete point"
          style={styles.deleteButton}
          onPress={() => editor.commitDrawing(removeVertex(editor.drawing, selectedIndex))}
        />
      )}
      {selectedIndex === null && tool !== 'assets' && permission === 'granted' && (
        <View style={styles.accuracy}>
          <AccuracyChip accuracyM={fix?.accuracyM ?? null} />
        </View>
      )}
      {isLayerSheetOpen && (
        <Sheet title="Map layers" onClose={() => setIsLayerSheetOpen(false)}>
          <BaseLayerPicker />
        </Sheet>
      )}
    </MapControlLayout>
  );
}

const styles = StyleSheet.create({
  deleteButton: { boxShadow: FLOATING_SHADOW },
  accuracy: { pointerEvents: 'none' },
});
