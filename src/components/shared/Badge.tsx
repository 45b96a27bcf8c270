import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { TONE_TOKENS, type ColorToken, type Tone } from '@/theme/colors';
import { MAX_CHROME_FONT_SCALE, RADIUS } from '@/theme/metrics';

interface BadgeProps {
  label: string;
  icon?: IconName;
  /** A tone, or explicit tokens for a badge on the header or a map. */
  tone?: Tone | { foreground: ColorToken; background: ColorToken };
  iconColor?: ColorToken;
}

export function Badge({ label, icon, tone = 'neutral', iconColor }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = typeof tone === 'string' ? TONE_TOKENS[tone] : tone;

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={16} color={iconColor ?? foreground} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
});
