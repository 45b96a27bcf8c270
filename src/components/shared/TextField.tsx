import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FieldLabel } from '@/components/shared/FieldLabel';
import { FieldMessage } from '@/components/shared/FieldMessage';
import { Icon, type IconName } from '@/components/shared/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  isRequired?: boolean;
  labelDetail?: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    isLabelHidden,
    isRequired,
    labelDetail,
    error,
    hint,
    icon,
    trailing,
    ...inputProps
  } = props;
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.link : colors.border;
  const borderColor = error ? colors.danger : restingBorderColor;

  // In a `Sheet`, `value` arrives one commit after the keystroke. Given the old value, TextInput
  // would rewrite the native text, which moves the cursor and cancels autocorrect and composition.
  const [typedText, setTypedText] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- `typedText` must last one commit
  useLayoutEffect(() => setTypedText(null), [typedText]);

  function handleChangeText(text: string): void {
    if (inputProps.value !== undefined) setTypedText(text);
    inputProps.onChangeText?.(text);
  }

  return (
    <View>
      {!isLabelHidden && <FieldLabel label={label} isRequired={isRequired} detail={labelDetail} />}
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor },
          isFocused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          value={typedText ?? inputProps.value}
          onChangeText={handleChangeText}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            inputProps.style,
          ]}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    paddingLeft: 0,
    paddingRight: 14,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
});
