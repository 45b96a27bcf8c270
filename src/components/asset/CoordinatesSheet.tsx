import type { ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { TextField } from '@/components/shared/TextField';
import { useForm } from '@/hooks/useForm';
import { COORDINATES_SCHEMA, toManualPosition } from '@/services/assets/assetPosition';
import type { RecordPosition } from '@/types/records';

// A numeric keypad can lack the minus sign, and has no N, S, E or W.
const KEYBOARD_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

interface CoordinatesFormProps {
  position: RecordPosition | null;
  onDone: (position: RecordPosition) => void;
}

export function CoordinatesSheet({
  onClose,
  ...formProps
}: CoordinatesFormProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Type the position" onClose={onClose}>
      <CoordinatesForm {...formProps} />
    </Sheet>
  );
}

function CoordinatesForm({ position, onDone }: CoordinatesFormProps): ReactNode {
  const form = useForm({
    initialValues: { lat: position?.lat.toFixed(6) ?? '', lng: position?.lng.toFixed(6) ?? '' },
    schema: COORDINATES_SCHEMA,
    onSubmit: handleSubmit,
  });

  async function handleSubmit({ lat, lng }: { lat: number; lng: number }): Promise<void> {
    // Unchanged text keeps the position's measured accuracy.
    onDone(position && !form.isDirty ? position : toManualPosition([lng, lat]));
  }

  return (
    <>
      <TextField
        label="Latitude"
        isRequired
        hint="Like −36.4203 or 36 25 13 S"
        {...KEYBOARD_PROPS}
        {...form.getTextProps('lat')}
      />
      <TextField
        label="Longitude"
        isRequired
        hint="Like 145.3507 or 145 21 2 E"
        onSubmitEditing={form.submit}
        {...KEYBOARD_PROPS}
        {...form.getTextProps('lng')}
      />
      <Button label="Use this position" onPress={form.submit} />
    </>
  );
}
