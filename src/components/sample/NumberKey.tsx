import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useAdapters } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SIZE } from '@/theme/metrics';

interface NumberKeyProps {
  symbol: string;
  /** For screen readers. */
  label: string;
  onPress: () => void;
}

export function NumberKey({ symbol, label, onPress }: NumberKeyProps): ReactNode {
  const { colors } = useTheme();
  const { playHaptic } = useAdapters();

  function handlePress(): void {
    playHaptic('tap');
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      style={[styles.key, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <AppText variant="headline" allowFontScaling={false}>
        {symbol}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    width: SIZE.control,
    minHeight: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
