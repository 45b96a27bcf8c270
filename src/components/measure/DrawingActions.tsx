import { isEqual, pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SaveDrawingButton } from '@/components/measure/SaveDrawingButton';
import { Button } from '@/components/shared/Button';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DISCARD_CONFIRMATION } from '@/hooks/useDiscardGuard';
import { usePermission } from '@/hooks/useProjectSummary';
import {
  createEmptyDrawing,
  findUnsavedPath,
  isEmptyDrawing,
  type Drawing,
} from '@/services/shapes/drawing';
import type { DrawingEditor } from '@/services/shapes/DrawingEditor';
import type { ShapeGeometry } from '@/services/shapes/measureShape';
import { SPACING } from '@/theme/metrics';
import type { UnitSystem } from '@/types/geo';
import type { Shape } from '@/types/records';

interface DrawingActionsProps {
  editor: DrawingEditor;
  geometry: ShapeGeometry;
  /** The saved shape that is being edited. */
  shape?: Shape;
  units: UnitSystem;
  /** Called before the screen closes, with the part of the drawing that stays a draft. */
  onFinish: (remainder: Drawing | null) => void;
  onClear: () => void;
}

export function DrawingActions({
  editor,
  geometry,
  shape,
  units,
  onFinish,
  onClear,
}: DrawingActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const { requestConfirmation, showToast } = useOverlays();
  const drawing = useStore(editor.store, (state) => state.drawing);
  const canSave = usePermission(shape ? 'edit' : 'create', shape);

  const discardChanges = useAction(async (savedShape: Shape) => {
    const message = 'The shape stays as it was last saved.';
    const hasChanges = !isEqual(geometry, pick(savedShape, ['kind', 'coords', 'radiusM']));
    if (hasChanges && !(await requestConfirmation({ ...DISCARD_CONFIRMATION, message }))) return;

    onFinish(null);
    navigation.goBack();
  });

  function clearDrawing(): void {
    onClear();
    editor.commitDrawing(createEmptyDrawing(drawing.tool));
    showToast({ message: 'Drawing cleared. Undo brings it back.' });
  }

  function handleSaved(shapeId: string): void {
    onFinish(shape ? null : findUnsavedPath(drawing));
    if (shape) navigation.goBack();
    else navigation.replace('ShapeDetail', { shapeId });
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={canSave || shape ? 'Discard' : 'Clear'}
        isDisabled={!shape && isEmptyDrawing(drawing)}
        onPress={shape ? () => discardChanges.run(shape) : clearDrawing}
        style={styles.discardButton}
      />
      {canSave && (
        <SaveDrawingButton
          drawing={drawing}
          geometry={geometry}
          shape={shape}
          units={units}
          onSaved={handleSaved}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  discardButton: { flexGrow: 1 },
});
