import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccuracyChip } from '@/components/location/AccuracyChip';
import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { usePreferences } from '@/hooks/usePreferences';
import { formatCoordinates } from '@/services/geo/formatPosition';
import {
  describeStampOrigin,
  findStampWarning,
  type SampleStamp,
} from '@/services/samples/sampleStamp';
import { MAX_DISPLAY_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';
import type { Asset } from '@/types/records';
import { formatDateTime } from '@/utils/formatDate';

/** The read-only time and position of a sample. */
export function StampCard({ stamp, asset }: { stamp: SampleStamp; asset: Asset }): ReactNode {
  const { colors } = useTheme();
  const { units } = usePreferences();
  const hasWarning = findStampWarning(stamp, asset) !== null;

  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceMuted }]}>
      <View style={styles.timeRow}>
        <AppText maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE} variant="bodyStrong">
          {formatDateTime(stamp.takenAt)}
        </AppText>
        <AccuracyChip accuracyM={stamp.accuracyM} />
      </View>
      <View style={styles.positionRow}>
        <AppText maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE} variant="caption" color="textMuted">
          {formatCoordinates(stamp)}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          variant={hasWarning ? 'captionStrong' : 'caption'}
          color={hasWarning ? 'warning' : 'textMuted'}
        >
          {describeStampOrigin(stamp, asset, units)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 10, paddingHorizontal: SPACING.md, borderRadius: RADIUS.card },
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  positionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
