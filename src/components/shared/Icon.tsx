import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import type { ColorToken } from '@/theme/colors';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control that contains an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();

  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
});
