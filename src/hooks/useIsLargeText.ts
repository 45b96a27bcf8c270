import { useWindowDimensions } from 'react-native';

import { MAX_DISPLAY_FONT_SCALE } from '@/theme/metrics';

/** True when the system text size leaves a row no room for decoration beside its text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MAX_DISPLAY_FONT_SCALE;
}
