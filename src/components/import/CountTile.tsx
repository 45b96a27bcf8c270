import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { TONE_TOKENS, type Tone } from '@/theme/colors';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { formatNumber } from '@/utils/formatNumber';

interface CountTileProps {
  count: number;
  label: string;
  icon: IconName;
  /** A count of 0 is always neutral. */
  tone: Tone;
}

export function CountTile({ count, label, icon, tone }: CountTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[count > 0 ? tone : 'neutral'];

  return (
    <View
      accessible
      role="group"
      aria-label={`${formatNumber(count)} ${label}`}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <AppText variant="headline" color={foreground}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="note" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
