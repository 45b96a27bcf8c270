import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { ListGroup } from '@/components/shared/ListGroup';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { Sheet } from '@/components/shared/Sheet';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { TextField } from '@/components/shared/TextField';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';
import { DISCARD_CONFIRMATION } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import {
  applyFieldFormValues,
  buildFieldSchema,
  toFieldFormValues,
} from '@/services/fields/fieldForm';
import { FIELD_TYPE_LABELS, type FieldInput } from '@/services/fields/fieldList';
import { SPACING } from '@/theme/metrics';

const TYPE_OPTIONS = (['number', 'text', 'choice', 'boolean'] as const).map((value) => ({
  value,
  label: FIELD_TYPE_LABELS[value],
}));

/** The numeric keypad of iOS has no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface FieldSheetProps {
  field: FieldInput;
  otherFields: readonly FieldInput[];
  /** True once samples can refer to the field: its type is fixed, and removing it archives it. */
  isSaved: boolean;
  onDone: (field: FieldInput) => void;
  /** Absent for a field that is not in the list yet. */
  onRemove?: () => void;
  onClose: () => void;
}

export function FieldSheet({
  field,
  otherFields,
  isSaved,
  onDone,
  onRemove,
  onClose,
}: FieldSheetProps): ReactNode {
  const { requestConfirmation } = useOverlays();
  const form = useForm({
    initialValues: toFieldFormValues(field),
    schema: buildFieldSchema(otherFields),
    onSubmit: async (values) => onDone(applyFieldFormValues(field, values)),
  });
  const { type, isInteger, required } = form.values;

  const close = useAction(async () => {
    if (!form.isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  });

  return (
    <Sheet
      title={onRemove ? 'Edit field' : 'New field'}
      onClose={close.run}
      footer={
        <ButtonRow>
          {onRemove && (
            <Button
              variant="secondary"
              icon={isSaved ? 'archive' : 'delete-outline'}
              label={isSaved ? 'Archive' : 'Remove'}
              onPress={onRemove}
            />
          )}
          <Button icon="check" label="Done" onPress={form.submit} />
        </ButtonRow>
      }
    >
      <TextField
        {...form.getTextProps('label')}
        label="Field name"
        isRequired
        labelDetail={isSaved ? `Type: ${FIELD_TYPE_LABELS[type]}` : undefined}
      />
      {!isSaved && (
        <View>
          <FieldLabel label="Type" />
          <SegmentedControl
            label="Type"
            options={TYPE_OPTIONS}
            value={type}
            onChange={(value) => form.setValue('type', value)}
          />
        </View>
      )}
      {type === 'choice' && (
        <TextField
          {...form.getTextProps('options')}
          label="Choices"
          isRequired
          multiline
          hint="One choice on each line."
        />
      )}
      {type === 'number' && (
        <>
          <TextField
            {...form.getTextProps('unit')}
            label="Unit"
            placeholder="Optional, such as cm"
            autoCapitalize="none"
            hint={
              isSaved ? 'Changing the unit does not convert values already recorded.' : undefined
            }
          />
          <View style={styles.bounds}>
            <View style={styles.bound}>
              <TextField
                {...form.getTextProps('min')}
                label="Minimum"
                placeholder="None"
                keyboardType={SIGNED_NUMBER_KEYBOARD}
              />
            </View>
            <View style={styles.bound}>
              <TextField
                {...form.getTextProps('max')}
                label="Maximum"
                placeholder="None"
                keyboardType={SIGNED_NUMBER_KEYBOARD}
              />
            </View>
          </View>
        </>
      )}
      <ListGroup>
        {type === 'number' && (
          <SwitchRow
            title="Whole numbers"
            isOn={isInteger}
            onChange={(value) => form.setValue('isInteger', value)}
          />
        )}
        <SwitchRow
          title="Required"
          isOn={required}
          onChange={(value) => form.setValue('required', value)}
        />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bounds: { flexDirection: 'row', gap: SPACING.md },
  bound: { flex: 1 },
});
