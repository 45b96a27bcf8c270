import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AverageFixesSheet } from '@/components/asset/AverageFixesSheet';
import { CoordinatesSheet } from '@/components/asset/CoordinatesSheet';
import { MapPinSheet } from '@/components/asset/MapPinSheet';
import { PositionPreview } from '@/components/asset/PositionPreview';
import { AccuracyChip } from '@/components/location/AccuracyChip';
import { LocationPermissionBanner } from '@/components/location/LocationPermissionBanner';
import { AppText } from '@/components/shared/AppText';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { Icon, type IconName } from '@/components/shared/Icon';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Touchable } from '@/components/shared/Touchable';
import { NO_FIX_ACCURACY_M } from '@/constants/records';
import { useLocation } from '@/hooks/useLocation';
import { formatCoordinates } from '@/services/geo/formatPosition';
import { MAX_CHROME_FONT_SCALE, SIZE, SPACING } from '@/theme/metrics';
import type { RecordPosition } from '@/types/records';

interface PositionFieldProps {
  /** Null follows the GPS. */
  value: RecordPosition | null;
  markerColor: string;
  onChange: (position: RecordPosition) => void;
}

export function PositionField({ value, markerColor, onChange }: PositionFieldProps): ReactNode {
  const { fix, permission } = useLocation();
  const [openSheet, setOpenSheet] = useState<'average' | 'map' | 'coordinates' | null>(null);
  const position = value ?? fix;
  const isGpsAllowed = permission === 'granted';
  const sheetProps = {
    onClose: () => setOpenSheet(null),
    onDone: (nextPosition: RecordPosition) => {
      setOpenSheet(null);
      onChange(nextPosition);
    },
  };

  return (
    <View style={styles.field}>
      <View>
        <FieldLabel
          label="Position"
          isRequired
          detail={position ? describeSource(value) : undefined}
        />
        <ListGroup>
          {position && (
            <View style={styles.map}>
              <PositionPreview lat={position.lat} lng={position.lng} color={markerColor} />
            </View>
          )}
          {position ? (
            <View style={styles.coordinates}>
              <AppText variant="label">{formatCoordinates(position)}</AppText>
              {position.accuracyM !== NO_FIX_ACCURACY_M && (
                <AccuracyChip accuracyM={position.accuracyM} />
              )}
            </View>
          ) : (
            <ListRow
              icon="location-searching"
              tone="warning"
              title={isGpsAllowed ? 'Waiting for GPS' : 'No position yet'}
              subtitle="You can pick it on the map or type it."
            />
          )}
          <View style={styles.sources}>
            <SourceButton
              icon="my-location"
              label="Use my position"
              isDisabled={!fix}
              onPress={() => fix && onChange(fix)}
            />
            <SourceButton
              icon="track-changes"
              label="Improve accuracy"
              isDisabled={!isGpsAllowed}
              onPress={() => setOpenSheet('average')}
            />
            <SourceButton
              icon="pin-drop"
              label="Pick on the map"
              onPress={() => setOpenSheet('map')}
            />
            <SourceButton
              icon="keyboard"
              label="Type the position"
              onPress={() => setOpenSheet('coordinates')}
            />
          </View>
        </ListGroup>
      </View>
      <LocationPermissionBanner reason="It is needed to place an asset where you stand." />

      {openSheet === 'average' && <AverageFixesSheet {...sheetProps} />}
      {openSheet === 'map' && (
        <MapPinSheet {...sheetProps} position={position} markerColor={markerColor} />
      )}
      {openSheet === 'coordinates' && <CoordinatesSheet {...sheetProps} position={value} />}
    </View>
  );
}

function describeSource(value: RecordPosition | null): string {
  if (!value) return 'Follows you until you save';
  return value.accuracyM === NO_FIX_ACCURACY_M ? 'Not from GPS' : 'From GPS';
}

interface SourceButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function SourceButton({ icon, label, isDisabled, onPress }: SourceButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.source}>
      <Icon name={icon} size={22} color="link" />
      <AppText
        variant="captionStrong"
        color="link"
        isCentered
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  map: { height: 120 },
  coordinates: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 14,
  },
  sources: { flexDirection: 'row' },
  source: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: 10 },
});
