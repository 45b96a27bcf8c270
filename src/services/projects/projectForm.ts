import { isEqual, omit, pickBy } from 'es-toolkit';
import Joi from 'joi';

import type { NewProject } from '@/services/projects/sendNewProject';
import type { RecordIndex } from '@/services/records/RecordIndex';
import { buildNameSchema, buildTextSchema } from '@/services/validation/textSchemas';
import type { RecordInput } from '@/types/records';

export const PROJECT_SCHEMA = Joi.object<NewProject>({
  name: buildNameSchema('Project name'),
  description: buildTextSchema('Description'),
  defaultMarkerColor: Joi.string(),
  fields: Joi.array(),
});

export function readProjectValues(records: RecordIndex): NewProject {
  const { name = '', description = '' } = records.findSettings() ?? {};
  return {
    name,
    description,
    defaultMarkerColor: records.getDefaultMarkerColor(),
    fields: records.getFields(),
  };
}

interface ProjectEdit {
  projectId: string;
  initialValues: NewProject;
  values: NewProject;
}

/** Applies only what the user edited, so a teammate's change made meanwhile is not reverted. */
export function buildProjectChanges(
  { projectId, initialValues, values }: ProjectEdit,
  records: RecordIndex,
): RecordInput[] {
  const fieldChanges = values.fields.flatMap((field) => {
    const initialField = initialValues.fields.find(({ id }) => id === field.id);
    const currentField = records.findRecord('sample_field', field.id);
    return initialField && currentField ? mergeEdit(currentField, initialField, field) : [field];
  });

  const currentSettings = {
    ...omit(readProjectValues(records), ['fields']),
    collection: 'project' as const,
    id: projectId,
    createdAt: records.findSettings()?.createdAt ?? Date.now(),
  };
  return [
    ...mergeEdit(currentSettings, omit(initialValues, ['fields']), omit(values, ['fields'])),
    ...fieldChanges,
  ];
}

/** Returns `current` with the properties that differ between `initial` and `edited`, if any do. */
function mergeEdit<Edited extends object>(
  current: RecordInput,
  initial: Edited,
  edited: Edited,
): RecordInput[] {
  const changes = pickBy(edited, (value, key) => !isEqual(value, initial[key as keyof Edited]));
  return Object.keys(changes).length > 0 ? [{ ...current, ...changes }] : [];
}
