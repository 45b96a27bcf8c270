import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ShapeNameSheet } from '@/components/shape/ShapeNameSheet';
import { Button } from '@/components/shared/Button';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { suggestShapeName } from '@/services/shapes/describeDrawing';
import { describeShape } from '@/services/shapes/describeShape';
import type { Drawing } from '@/services/shapes/drawing';
import { measureShape, type ShapeGeometry } from '@/services/shapes/measureShape';
import type { UnitSystem } from '@/types/geo';
import type { Shape } from '@/types/records';

interface SaveDrawingButtonProps {
  drawing: Drawing;
  geometry: ShapeGeometry;
  /** The saved shape to replace. Without it, the button asks for the name of a new one. */
  shape?: Shape;
  units: UnitSystem;
  onSaved: (shapeId: string) => void;
}

export function SaveDrawingButton({
  drawing,
  geometry,
  shape,
  units,
  onSaved,
}: SaveDrawingButtonProps): ReactNode {
  const project = useOpenProject();
  const adapters = useAdapters();
  const { showToast } = useOverlays();
  const [suggestedName, setSuggestedName] = useState<string | null>(null);

  async function saveShape({
    id,
    name,
    createdAt,
  }: Pick<Shape, 'id' | 'name' | 'createdAt'>): Promise<void> {
    await project.saveRecords([{ ...geometry, collection: 'shape', id, name, createdAt }]);
    adapters.playHaptic('success');
    showToast({ message: 'Shape saved' });
    onSaved(id);
  }

  const update = useAction(saveShape);

  function handlePress(): void {
    if (shape) return update.run(shape);

    const { records } = project;
    setSuggestedName(
      suggestShapeName(drawing, {
        assets: records.getAssets(),
        shapes: records.getShapes(),
        units,
      }),
    );
  }

  return (
    <>
      <Button
        variant="accent"
        icon="check"
        label={shape ? 'Save changes' : 'Save shape'}
        isDisabled={!measureShape(geometry).figures}
        isLoading={update.isRunning}
        onPress={handlePress}
        style={styles.button}
      />
      {suggestedName !== null && (
        <ShapeNameSheet
          title="Name this shape"
          initialName={suggestedName}
          hint={describeShape(geometry, units)}
          onSave={(name) => saveShape({ id: project.generateId(), name, createdAt: Date.now() })}
          onClose={() => setSuggestedName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 8 },
});
