import { useState, type ReactNode } from 'react';

import { LocationPermissionBanner } from '@/components/location/LocationPermissionBanner';
import { MapButtonGroup } from '@/components/map/MapButtonGroup';
import { WalkSheet } from '@/components/measure/WalkSheet';
import { Sheet } from '@/components/shared/Sheet';
import { useOverlays } from '@/contexts/OverlayContext';
import type { BoundaryWalk } from '@/hooks/useBoundaryWalk';
import type { DrawingCamera } from '@/hooks/useDrawingCamera';
import { useLocation } from '@/hooks/useLocation';
import { toLngLat } from '@/services/geo/coordinates';
import { addPosition } from '@/services/shapes/addPosition';
import type { DrawingEditor } from '@/services/shapes/DrawingEditor';
import type { UnitSystem } from '@/types/geo';
import type { ShapeKind } from '@/types/records';

interface GpsButtonsProps {
  tool: ShapeKind;
  editor: DrawingEditor;
  camera: DrawingCamera;
  walk: BoundaryWalk;
  units: UnitSystem;
}

export function GpsButtons({ tool, editor, camera, walk, units }: GpsButtonsProps): ReactNode {
  const { showToast } = useOverlays();
  const { fix, permission } = useLocation();
  const [openSheet, setOpenSheet] = useState<'permission' | 'walk' | null>(null);
  const hasPermission = permission === 'granted';
  const closeSheet = () => setOpenSheet(null);

  function handleAddPosition(): void {
    if (!hasPermission) return setOpenSheet('permission');
    if (!fix)
      return showToast({
        message: 'No GPS fix yet. Move into the open and try again.',
        isError: true,
      });

    const position = toLngLat(fix);
    const viewport = camera.revealPosition(position);
    if (viewport) editor.commitDrawing(addPosition(editor.drawing, position, { viewport, units }));
  }

  const positionButton = {
    icon: 'add-location',
    label: tool === 'circle' ? 'Centre on my position' : 'Add a point at my position',
    onPress: handleAddPosition,
  } as const;
  const walkButton = {
    icon: 'directions-walk',
    label: tool === 'line' ? 'Walk the line' : 'Walk the boundary',
    isActive: walk.isStarted,
    onPress: () => setOpenSheet('walk'),
  } as const;

  return (
    <>
      <MapButtonGroup
        buttons={tool === 'circle' ? [positionButton] : [positionButton, walkButton]}
      />
      {openSheet === 'permission' && !hasPermission && (
        <Sheet title={positionButton.label} onClose={closeSheet}>
          <LocationPermissionBanner reason="Quadrat needs it to draw from where you stand. You can still tap the map." />
        </Sheet>
      )}
      {openSheet === 'walk' && (
        <WalkSheet
          title={walkButton.label}
          units={units}
          hasPermission={hasPermission}
          onStart={walk.startWalk}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
