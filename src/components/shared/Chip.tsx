import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';

interface ChipProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'link' : 'text';
  const frameColors = isSelected
    ? { backgroundColor: colors.linkSoft, borderColor: colors.link }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.chip, frameColors, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} numberOfLines={2}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
