import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { FieldRow } from '@/components/field/FieldRow';
import { FieldSheet } from '@/components/field/FieldSheet';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { TextButton } from '@/components/shared/TextButton';
import { MAX_SAMPLE_FIELD_COUNT } from '@/constants/limits';
import { useAdapters } from '@/contexts/ServicesContext';
import { generateId } from '@/services/crypto/primitives';
import { BLANK_FIELD, moveField, upsertField, type FieldInput } from '@/services/fields/fieldList';

interface FieldListEditorProps {
  fields: readonly FieldInput[];
  /** The fields that already exist in the project. */
  savedFields: readonly FieldInput[];
  onChange: (fields: readonly FieldInput[]) => void;
}

export function FieldListEditor({
  fields,
  savedFields,
  onChange,
}: FieldListEditorProps): ReactNode {
  const { cipher } = useAdapters();
  const [editedField, setEditedField] = useState<FieldInput | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const [archivedFields, activeFields] = partition(fields, (field) => field.isArchived);
  const otherFields = fields.filter(({ id }) => id !== editedField?.id);
  const isEditedFieldSaved = savedFields.some(({ id }) => id === editedField?.id);
  const isFull = fields.length >= MAX_SAMPLE_FIELD_COUNT;

  function finishEditing(nextFields: readonly FieldInput[]): void {
    onChange(nextFields);
    setEditedField(null);
  }

  function handleRemove(field: FieldInput): void {
    finishEditing(
      isEditedFieldSaved ? upsertField(fields, { ...field, isArchived: true }) : otherFields,
    );
  }

  return (
    <>
      <SectionTitle
        title="Sample fields"
        action={
          isReordering || activeFields.length > 1
            ? {
                label: isReordering ? 'Finish' : 'Reorder',
                onPress: () => setIsReordering(!isReordering),
              }
            : undefined
        }
      />
      <ListGroup>
        {activeFields.length === 0 && (
          <ListRow
            icon="science"
            tone="neutral"
            title="No fields yet"
            subtitle="Every sample records its time and position. Add what you count or measure."
          />
        )}
        {activeFields.map((field, index) => (
          <FieldRow
            key={field.id}
            field={field}
            onEdit={() => setEditedField(field)}
            reorder={
              isReordering
                ? {
                    isFirst: index === 0,
                    isLast: index === activeFields.length - 1,
                    onMove: (offset) => onChange(moveField(fields, field, offset)),
                  }
                : undefined
            }
          />
        ))}
      </ListGroup>
      {isFull ? (
        <Banner
          tone="info"
          message={`A project can have up to ${MAX_SAMPLE_FIELD_COUNT} fields, archived ones included.`}
        />
      ) : (
        <Button
          variant="secondary"
          icon="add"
          label="Add field"
          onPress={() => setEditedField({ ...BLANK_FIELD, id: generateId(cipher) })}
        />
      )}

      {archivedFields.length > 0 && <SectionTitle title="Archived fields" />}
      <ListGroup>
        {archivedFields.map((field) => (
          <ListRow
            key={field.id}
            icon="archive"
            tone="neutral"
            title={field.label}
            subtitle="Its values are kept and still export"
            trailing={
              <TextButton
                label="Restore"
                aria-label={`Restore ${field.label}`}
                onPress={() => onChange(upsertField(fields, { ...field, isArchived: false }))}
              />
            }
          />
        ))}
      </ListGroup>

      {editedField && (
        <FieldSheet
          field={editedField}
          otherFields={otherFields}
          isSaved={isEditedFieldSaved}
          onDone={(field) => finishEditing(upsertField(fields, field))}
          onRemove={
            otherFields.length < fields.length ? () => handleRemove(editedField) : undefined
          }
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
