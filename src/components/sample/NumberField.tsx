import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { NumberKey } from '@/components/sample/NumberKey';
import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import {
  appendDecimalPoint,
  canBeNegative,
  stepInteger,
  toggleSign,
} from '@/services/samples/numberInput';
import { MAX_CHROME_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { DISPLAY_FONT } from '@/theme/typography';
import type { SampleField } from '@/types/records';

const MAX_LARGE_TEXT_LENGTH = 4;
const FONT_SIZES = { large: 28, small: 20 };
const DIGIT_WIDTH_EM = 0.58;

interface NumberFieldProps {
  ref: Ref<TextInput | null>;
  field: SampleField;
  text: string;
  hasError: boolean;
  autoFocus: boolean;
  onChange: (text: string) => void;
}

/** A large number input with its own sign and decimal keys, which some system keypads lack. */
export function NumberField({
  ref,
  field,
  text,
  hasError,
  autoFocus,
  onChange,
}: NumberFieldProps): ReactNode {
  const { label, unit, isInteger } = field;
  const { colors, scheme } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CHROME_FONT_SCALE);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.link : colors.border;
  const borderColor = hasError ? colors.danger : restingBorderColor;
  const isLarge = text.length <= MAX_LARGE_TEXT_LENGTH;
  const fontSize = isLarge ? FONT_SIZES.large : FONT_SIZES.small;

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  function continueTyping(nextText: string): void {
    onChange(nextText);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.row}>
      {isInteger && (
        <NumberKey
          symbol="−"
          label={`Decrease ${label}`}
          onPress={() => onChange(stepInteger(text, -1, field))}
        />
      )}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={text}
          autoFocus={autoFocus}
          inputMode={isInteger ? 'numeric' : 'decimal'}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { color: colors.text, fontSize, textAlign: unit ? 'right' : 'center' },
            // The input and the unit share the free space equally, which centres them as a pair.
            { flexBasis: text.length * fontSize * fontScale * DIGIT_WIDTH_EM },
          ]}
        />
        {unit ? (
          <AppText
            variant="heading"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={[styles.unit, isLarge && styles.unitOnLargeBaseline]}
          >
            {unit}
          </AppText>
        ) : null}
      </Pressable>
      {isInteger ? (
        <NumberKey
          symbol="+"
          label={`Increase ${label}`}
          onPress={() => onChange(stepInteger(text, 1, field))}
        />
      ) : (
        <NumberKey
          symbol="."
          label={`Add decimal point to ${label}`}
          onPress={() => continueTyping(appendDecimalPoint(text))}
        />
      )}
      {canBeNegative(field) && (
        <NumberKey
          symbol="±"
          label={`Change sign of ${label}`}
          onPress={() => continueTyping(toggleSign(text))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.row - 2,
    padding: 0,
    fontFamily: DISPLAY_FONT,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // The unit gives up its space before the number does.
  unit: { flexGrow: 1, flexShrink: 100, marginTop: 2 },
  unitOnLargeBaseline: { marginTop: SPACING.sm },
});
