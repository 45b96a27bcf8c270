import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { Readout } from '@/components/shared/Readout';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  describeMetric,
  formatMetricNumber,
  getMetricUnit,
  type Metric,
} from '@/services/charts/chartText';
import { SPACING } from '@/theme/metrics';

/** The screen and card padding. It sizes the chart until the first layout event. */
const ESTIMATED_INSET_PX = 31;

/** The props that both kinds of chart pass on to their card. */
export interface ChartFrameProps {
  /** The view to capture as an image. */
  captureRef: Ref<View>;
  metric: Metric;
  /** The dates and assets covered, so a shared image explains itself. */
  caption: string;
}

interface ChartCardProps extends ChartFrameProps {
  /** The large figure and what it covers, such as `this week`. */
  headline: { value: number; scope: string };
  renderChart: (widthPx: number) => ReactNode;
}

export function ChartCard({
  captureRef,
  metric,
  caption,
  headline,
  renderChart,
}: ChartCardProps): ReactNode {
  const { width: windowWidthPx } = useWindowDimensions();
  const [measuredWidthPx, setMeasuredWidthPx] = useState(0);
  const widthPx = measuredWidthPx || windowWidthPx - 2 * ESTIMATED_INSET_PX;

  return (
    <View>
      <View ref={captureRef} collapsable={false}>
        <Card style={styles.card}>
          <View style={styles.headline}>
            <AppText variant="caption" color="textMuted" role="heading">
              {`${describeMetric(metric)}, ${headline.scope}`}
            </AppText>
            <Readout
              value={formatMetricNumber(metric, headline.value)}
              unit={getMetricUnit(metric, headline.value)}
            />
          </View>
          <View onLayout={({ nativeEvent }) => setMeasuredWidthPx(nativeEvent.layout.width)}>
            {renderChart(widthPx)}
          </View>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </Card>
      </View>
      {/* Outside the captured view, because a shared image is not live. */}
      <View style={styles.badge}>
        <LiveBadge />
      </View>
    </View>
  );
}

function LiveBadge(): ReactNode {
  const isOnline = useIsOnline();
  const hasSyncError = useStore(useOpenProject().sync.progress, ({ error }) => error !== null);

  if (!isOnline || hasSyncError) return <Badge label="Offline" icon="cloud-off" />;
  return <Badge label="Live" icon="sensors" tone="success" />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  headline: { marginRight: 96 },
  badge: { position: 'absolute', top: 14, right: 14 },
});
