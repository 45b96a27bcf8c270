import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeatmapLegend } from '@/components/heatmap/HeatmapLegend';
import { HeatmapPickers, type HeatmapPickersProps } from '@/components/heatmap/HeatmapPickers';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { FLOATING_SHADOW, SPACING } from '@/theme/metrics';

interface HeatmapCardProps extends HeatmapPickersProps {
  onExport: () => void;
}

export function HeatmapCard({ onExport, ...pickerProps }: HeatmapCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <HeatmapPickers {...pickerProps} />
        <IconButton icon="ios-share" label="Export heatmap" color="link" onPress={onExport} />
      </View>
      <HeatmapLegend heatmap={pickerProps.heatmap} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: SPACING.md, boxShadow: FLOATING_SHADOW },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
});
