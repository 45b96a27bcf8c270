import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { usePreferences } from '@/hooks/usePreferences';
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/theme/metrics';

const AFTER_SCAN_OPTIONS = [
  { value: 'openAsset', label: 'Open asset' },
  { value: 'addSample', label: 'Add sample' },
] as const;

export const AfterScanPicker = memo(function AfterScanPicker(): ReactNode {
  const { afterScan, updatePreferences } = usePreferences();

  return (
    <View style={styles.preference}>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        After a scan
      </AppText>
      <SegmentedControl
        label="After a scan"
        options={AFTER_SCAN_OPTIONS}
        value={afterScan}
        onChange={(value) => updatePreferences({ afterScan: value })}
        style={styles.control}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  preference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  control: { flexGrow: 1, flexBasis: 196 },
});
