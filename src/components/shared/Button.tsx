import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';
import { MAX_DISPLAY_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/theme/metrics';

/** `accent` marks the one action of a screen that creates data. */
type ButtonVariant = 'accent' | 'primary' | 'secondary' | 'danger' | 'link';

const VARIANT_TOKENS: Record<
  ButtonVariant,
  { text: ColorToken; fill?: ColorToken; border?: ColorToken }
> = {
  accent: { text: 'onAccent', fill: 'accent' },
  primary: { text: 'onPrimary', fill: 'primary' },
  secondary: { text: 'text', fill: 'surface', border: 'border' },
  danger: { text: 'danger', fill: 'dangerSoft' },
  link: { text: 'link' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill, border } = VARIANT_TOKENS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={22} color={text} />}
      <AppText
        variant={variant === 'link' ? 'bodyStrong' : 'heading'}
        color={text}
        isCentered
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
