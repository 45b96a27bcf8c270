import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme/metrics';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const isDisplaySize = variant === 'headline' || variant === 'readout';

  return (
    <Text
      maxFontSizeMultiplier={isDisplaySize ? MAX_DISPLAY_FONT_SCALE : undefined}
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
