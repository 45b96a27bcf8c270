import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { LocatedMap } from '@/components/map/LocatedMap';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { useAssetDots } from '@/hooks/useAssetDots';
import { useProjectPositions } from '@/hooks/useProjectPositions';
import { toManualPosition } from '@/services/assets/assetPosition';
import { toLngLat } from '@/services/geo/coordinates';
import { formatCoordinates } from '@/services/geo/formatPosition';
import { MARKER_RING_COLOR } from '@/theme/colors';
import { MOTION_DURATION_MS, RADIUS } from '@/theme/metrics';
import type { MapHandle } from '@/types/mapAdapters';
import type { RecordPosition } from '@/types/records';

const PIN_WIDTH_PX = 36;
const PIN_HEIGHT_PX = 46;
const PIN_OUTLINE = 'M18 44.5C12 35 2 28 2 18a16 16 0 0 1 32 0c0 10-10 17-16 26.5Z';

interface PinPickerProps {
  /** Null starts with every asset in view. */
  position: RecordPosition | null;
  markerColor: string;
  onDone: (position: RecordPosition) => void;
}

export function MapPinSheet({
  onClose,
  ...pickerProps
}: PinPickerProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Drag the map to the spot" isScrollable={false} onClose={onClose}>
      <PinPicker {...pickerProps} />
    </Sheet>
  );
}

/** The pin stays at the centre, so a finger never covers the spot. */
function PinPicker({ position, markerColor, onDone }: PinPickerProps): ReactNode {
  const mapRef = useRef<MapHandle>(null);
  const [center, setCenter] = useState<RecordPosition | null>(null);
  const projectPositions = useProjectPositions();
  const assetDots = useAssetDots();
  const sources = useMemo(() => [assetDots], [assetDots]);

  return (
    <>
      <View style={styles.map}>
        <LocatedMap
          sources={sources}
          initialView={position ? [toLngLat(position)] : projectPositions}
          ref={mapRef}
          label="Map for picking the position"
          onPress={(press) =>
            mapRef.current?.moveCamera({ center: press.position }, MOTION_DURATION_MS)
          }
          onViewportChange={(viewport) => setCenter(toManualPosition(viewport.center))}
        />
        <View aria-hidden style={styles.pin}>
          <Svg width={PIN_WIDTH_PX} height={PIN_HEIGHT_PX}>
            <Path
              d={PIN_OUTLINE}
              fill={markerColor}
              stroke={MARKER_RING_COLOR}
              strokeWidth={3}
              strokeLinejoin="round"
            />
            <Circle cx={18} cy={18} r={5} fill={MARKER_RING_COLOR} />
          </Svg>
        </View>
      </View>
      <AppText variant="label" color="textMuted" isCentered>
        {center ? formatCoordinates(center) : 'Loading the map'}
      </AppText>
      <Button
        label="Use this position"
        isDisabled={!center}
        onPress={() => center && onDone(center)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  // The margin puts the pin's tip at the centre.
  pin: { marginBottom: PIN_HEIGHT_PX, pointerEvents: 'none' },
});
