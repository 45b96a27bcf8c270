import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { ChoiceField } from '@/components/sample/ChoiceField';
import { NumberField } from '@/components/sample/NumberField';
import { RadioChips } from '@/components/sample/RadioChips';
import { AppText } from '@/components/shared/AppText';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { FieldMessage } from '@/components/shared/FieldMessage';
import { TextField } from '@/components/shared/TextField';
import { formatSampleValue } from '@/services/samples/describeSample';
import { isRequired, type FieldInput } from '@/services/samples/sampleSchema';
import { SIZE, SPACING } from '@/theme/metrics';
import type { SampleField, SampleValue } from '@/types/records';

const BOOLEAN_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

interface SampleFieldInputProps {
  field: SampleField;
  input: FieldInput;
  /** The value in the asset's previous sample. */
  previousValue: SampleValue | undefined;
  error: string | undefined;
  autoFocus: boolean;
  /** Called for a number or text field. */
  registerInput: (fieldId: string, textInput: TextInput | null) => void;
  onChange: (fieldId: string, input: FieldInput) => void;
}

/** The labelled control for one field definition. */
export const SampleFieldInput = memo(function SampleFieldInput(
  props: SampleFieldInputProps,
): ReactNode {
  const { field, input, previousValue, error, autoFocus, registerInput, onChange } = props;
  const ref = (textInput: TextInput | null) => registerInput(field.id, textInput);
  const handleChange = (nextInput: FieldInput) => onChange(field.id, nextInput);
  const labelProps = { label: field.label, isRequired: isRequired(field) };
  const hint = field.isArchived ? 'This field is archived. Its value is kept.' : undefined;
  const detail =
    previousValue === undefined
      ? undefined
      : `Last time: ${formatSampleValue(field, previousValue)}`;

  if (field.type === 'text') {
    return (
      <TextField
        {...labelProps}
        ref={ref}
        labelDetail={detail}
        value={String(input)}
        placeholder={labelProps.isRequired ? undefined : 'Optional'}
        error={error}
        hint={hint}
        autoFocus={autoFocus}
        multiline
        onChangeText={handleChange}
        style={styles.textInput}
      />
    );
  }

  return (
    <View>
      {field.type === 'boolean' ? (
        <View style={styles.booleanRow}>
          <View style={styles.booleanLabel}>
            <FieldLabel {...labelProps} />
            {detail ? (
              <AppText variant="caption" color="textMuted" style={styles.booleanDetail}>
                {detail}
              </AppText>
            ) : null}
          </View>
          <View style={styles.booleanControl}>
            <RadioChips<FieldInput>
              label={field.label}
              options={BOOLEAN_OPTIONS}
              value={input}
              onSelect={(answer) => handleChange(answer === input ? '' : answer)}
            />
          </View>
        </View>
      ) : (
        <FieldLabel {...labelProps} detail={detail} />
      )}
      {field.type === 'number' && (
        <NumberField
          ref={ref}
          field={field}
          text={String(input)}
          hasError={Boolean(error)}
          autoFocus={autoFocus}
          onChange={handleChange}
        />
      )}
      {field.type === 'choice' && (
        <ChoiceField field={field} value={String(input)} onChange={handleChange} />
      )}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
});

const styles = StyleSheet.create({
  textInput: { minHeight: SIZE.control - 2 },
  booleanRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  booleanLabel: { flexGrow: 1, maxWidth: '100%' },
  booleanDetail: { marginTop: -SPACING.xs },
  booleanControl: { width: 172 },
});
