import type { ReactNode } from 'react';

import { FieldListEditor } from '@/components/field/FieldListEditor';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { MarkerColorPicker } from '@/components/shared/MarkerColorPicker';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { TextField } from '@/components/shared/TextField';
import type { Form } from '@/hooks/useForm';
import type { NewProject } from '@/services/projects/sendNewProject';

interface ProjectFormFieldsProps {
  form: Form<NewProject>;
  savedFields: NewProject['fields'];
  /** Shown above the sample fields. */
  children?: ReactNode;
}

export function ProjectFormFields({
  form,
  savedFields,
  children,
}: ProjectFormFieldsProps): ReactNode {
  return (
    <>
      <TextField {...form.getTextProps('name')} label="Project name" isRequired />
      <TextField
        {...form.getTextProps('description')}
        label="Description"
        placeholder="Optional"
        multiline
      />
      {children}
      <FieldListEditor
        fields={form.values.fields}
        savedFields={savedFields}
        onChange={(fields) => form.setValue('fields', fields)}
      />

      <SectionTitle title="Default marker colour" />
      <Card>
        <MarkerColorPicker
          label="Default marker colour"
          value={form.values.defaultMarkerColor}
          onChange={(hex) => form.setValue('defaultMarkerColor', hex)}
        />
        <AppText variant="caption" color="textMuted" isCentered>
          Assets with a colour of their own keep it.
        </AppText>
      </Card>
    </>
  );
}
