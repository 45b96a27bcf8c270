import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { MARKER_COLORS } from '@/theme/colors';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';

interface MarkerColorPickerProps {
  label: string;
  /** Null selects no swatch. */
  value: string | null;
  onChange: (hex: string) => void;
}

export function MarkerColorPicker({ label, value, onChange }: MarkerColorPickerProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {MARKER_COLORS.map(({ name, hex }) => (
        <Touchable
          key={hex}
          role="radio"
          aria-label={name}
          aria-checked={hex === value}
          onPress={() => onChange(hex)}
          style={styles.cell}
        >
          <View style={[styles.ring, hex === value && { borderColor: colors.text }]}>
            <View style={[styles.swatch, { backgroundColor: hex }]}>
              {hex === value && <Icon name="check" size={20} color="onHeader" />}
            </View>
          </View>
          <AppText
            variant="caption"
            color={hex === value ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { width: '25%', alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
