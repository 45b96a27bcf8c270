import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/shared/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { TONE_TOKENS, type Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

export function IconTile({ icon, tone = 'info' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_TOKENS[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
