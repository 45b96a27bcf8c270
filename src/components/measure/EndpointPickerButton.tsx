import { useState, type ReactNode } from 'react';

import { AssetPickerSheet } from '@/components/filter/AssetPickerSheet';
import { MapButtonGroup } from '@/components/map/MapButtonGroup';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import type { DrawingCamera } from '@/hooks/useDrawingCamera';
import { getGeometry } from '@/services/shapes/drawing';
import type { DrawingEditor } from '@/services/shapes/DrawingEditor';

const TITLE = 'Choose two assets';

interface EndpointPickerButtonProps {
  editor: DrawingEditor;
  camera: DrawingCamera;
}

/** Picks the assets to measure between from a list. Of more than two, the last two are used. */
export function EndpointPickerButton({ editor, camera }: EndpointPickerButtonProps): ReactNode {
  const { records } = useOpenProject();
  const [isOpen, setIsOpen] = useState(false);

  function handleDone(assetIds: string[]): void {
    const endpoints = assetIds.slice(-2).flatMap((id) => records.findRecord('asset', id) ?? []);
    editor.commitDrawing({ ...editor.drawing, endpoints });
    if (endpoints.length > 0)
      camera.moveCamera(camera.getFittedCamera(getGeometry(editor.drawing)));
  }

  return (
    <>
      <MapButtonGroup
        buttons={[{ icon: 'search', label: TITLE, onPress: () => setIsOpen(true) }]}
      />
      {isOpen && (
        <AssetPickerSheet
          title={TITLE}
          selectedIds={editor.drawing.endpoints.map(({ id }) => id)}
          onDone={handleDone}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
