import { createContext, useContext } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type ColorScheme, type ThemeColors } from '@/theme/colors';

/** Nest a provider to force a scheme, as over a camera view. */
export const ThemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = useContext(ThemeContext);
  return { scheme, colors: scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS };
}
