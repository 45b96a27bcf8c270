import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_CHROME_FONT_SCALE, RADIUS, SIZE, SPACING, SUBTLE_SHADOW } from '@/theme/metrics';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.content,
                isSelected && { backgroundColor: colors.surfaceSelected, boxShadow: SUBTLE_SHADOW },
              ]}
            >
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <AppText
                variant="label"
                color={color}
                isCentered
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    padding: 3,
  },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control - 2,
  },
});
