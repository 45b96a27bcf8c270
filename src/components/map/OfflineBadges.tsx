import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { useBaseLayer } from '@/hooks/useBaseLayer';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreferences } from '@/hooks/usePreferences';
import { BASE_LAYER_LABELS } from '@/services/map/baseLayers';
import type { ViewportTracker } from '@/services/map/ViewportTracker';

/** Says that the device is offline, and names the downloaded base layer if it replaces the chosen one. */
export function OfflineBadges({ tracker }: { tracker: ViewportTracker }): ReactNode {
  const isOnline = useIsOnline();
  const { baseLayer } = usePreferences();
  const drawnLayer = useBaseLayer(baseLayer, tracker.live);
  if (isOnline) return null;

  return (
    <>
      <Badge tone="warning" icon="wifi-off" label="Offline" />
      {drawnLayer && drawnLayer !== baseLayer && (
        <Card aria-live="polite" style={styles.notice}>
          <AppText variant="captionStrong" isCentered>
            {`Showing downloaded ${BASE_LAYER_LABELS[drawnLayer]}`}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 10, paddingVertical: 5 },
});
