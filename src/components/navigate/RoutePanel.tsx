import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { MapPanel } from '@/components/map/MapPanel';
import type { Guidance } from '@/components/navigate/useGuidance';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Readout } from '@/components/shared/Readout';
import { SegmentedControl, type SegmentOption } from '@/components/shared/SegmentedControl';
import { StatRow } from '@/components/shared/StatRow';
import { useAdapters } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePreferences } from '@/hooks/usePreferences';
import { usePermission } from '@/hooks/useProjectSummary';
import { toLngLat } from '@/services/geo/coordinates';
import { formatLength } from '@/services/geo/formatMeasurement';
import { buildDirectionsUrl } from '@/services/navigate/directionsUrl';
import {
  formatTravelTime,
  formatWholeBearing,
  type TravelMode,
} from '@/services/navigate/guidance';
import { NO_VALUE } from '@/services/shapes/describeShape';
import { SPACING } from '@/theme/metrics';
import type { Asset } from '@/types/records';
import { UserError } from '@/utils/errors';

const MODE_OPTIONS: SegmentOption<TravelMode>[] = [
  { value: 'walking', label: 'Walking', icon: 'directions-walk' },
  { value: 'driving', label: 'Driving', icon: 'directions-car' },
];

interface RoutePanelProps {
  asset: Asset;
  guidance: Guidance | null;
}

export function RoutePanel({ asset, guidance }: RoutePanelProps): ReactNode {
  const navigation = useAppNavigation();
  const { openUrl } = useAdapters();
  const { units } = usePreferences();
  const canCreate = usePermission('create');
  const [mode, setMode] = useState<TravelMode>('walking');

  const openDirections = useAction(() =>
    openUrl(buildDirectionsUrl(toLngLat(asset), mode, Platform.OS)).catch((cause: unknown) => {
      throw new UserError('This phone has no maps app to open.', { cause });
    }),
  );

  const distance = guidance ? formatLength(guidance.distanceM, units) : { value: NO_VALUE };
  const isEnRoute = guidance && !guidance.hasArrived;
  const stats = [
    { label: 'Bearing', value: isEnRoute ? formatWholeBearing(guidance.bearingDeg) : NO_VALUE },
    { label: 'ETA', value: isEnRoute ? formatTravelTime(guidance.distanceM, mode) : NO_VALUE },
  ];

  return (
    <MapPanel
      footer={
        guidance?.hasArrived && canCreate ? (
          <Button
            variant="accent"
            icon="add"
            label="Add Sample"
            onPress={() => navigation.replace('SampleForm', { assetId: asset.id })}
          />
        ) : (
          <Button
            variant="secondary"
            icon="open-in-new"
            label="Road directions in Maps"
            onPress={openDirections.run}
          />
        )
      }
    >
      <View style={styles.figures}>
        <View style={styles.figure}>
          <AppText variant="caption" color="textMuted">
            Distance
          </AppText>
          <Readout {...distance} />
        </View>
        <View style={styles.figure}>
          <StatRow stats={stats} />
        </View>
      </View>
      <SegmentedControl
        label="Travel mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {asset.notes !== '' && <Banner tone="neutral" icon="notes" message={asset.notes} />}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.md },
  figure: { flexGrow: 1 },
});
