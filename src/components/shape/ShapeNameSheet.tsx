import Joi from 'joi';
import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { TextField } from '@/components/shared/TextField';
import { useForm } from '@/hooks/useForm';
import { buildNameSchema } from '@/services/validation/textSchemas';

const SCHEMA = Joi.object<{ name: string }>({ name: buildNameSchema('Name') });

interface ShapeNameSheetProps {
  title: string;
  initialName: string;
  hint?: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function ShapeNameSheet({
  title,
  initialName,
  hint,
  onSave,
  onClose,
}: ShapeNameSheetProps): ReactNode {
  const form = useForm({
    initialValues: { name: initialName },
    schema: SCHEMA,
    onSubmit: ({ name }) => onSave(name).then(onClose),
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="accent"
          icon="check"
          label="Save"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <TextField
        label="Name"
        hint={hint}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.getTextProps('name')}
      />
      {form.submitError ? <Banner tone="danger" message={form.submitError} /> : null}
    </Sheet>
  );
}
