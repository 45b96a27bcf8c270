import { isEqual, pickBy } from 'es-toolkit';
import type { FormikValues } from 'formik';
import type { ObjectSchema } from 'joi';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAdapters } from '@/contexts/ServicesContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm, type Form } from '@/hooks/useForm';
import { usePermission } from '@/hooks/useProjectSummary';
import { discardDraft } from '@/services/drafts/discardDraft';
import { hasInput, type FormDraft } from '@/services/drafts/formDraft';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import { buildFormWrites, type FormRecord } from '@/services/records/formWrites';
import { runInBackground } from '@/utils/errors';

/** Saves the record with the form's photos in one write, and removes the draft. */
export type SaveRecord = (record: FormRecord) => Promise<void>;

interface RecordFormOptions<Values, Parsed> {
  draft: FormDraft<Values>;
  /** Must keep its identity. */
  defaultValues: Values;
  /** Read once. A form that holds only these stores no draft. */
  presetValues?: Partial<Values>;
  /** Returns defaults to store with the changes, because they would differ at a restore. */
  captureDefaults?: () => Partial<Values>;
  schema: ObjectSchema<Parsed>;
  /** `changes` holds the parsed values whose input differs from `defaultValues`. */
  onSubmit: (changes: Partial<Parsed>, saveRecord: SaveRecord) => Promise<void>;
}

export interface DraftStatus {
  /** When the restored draft was started, or null if the form holds none. */
  restoredDraftAt: number | null;
  hasStorageFailed: boolean;
  canSave: boolean;
  resetForm: () => void;
}

export interface RecordForm<Values> extends Form<Values>, DraftStatus {
  photos: readonly PhotoDraft[];
  setPhotos: (photos: readonly PhotoDraft[]) => void;
}

/** A form whose values and photos are stored at each change, until they are saved or discarded. */
export function useRecordForm<Values extends FormikValues, Parsed extends FormikValues>(
  options: RecordFormOptions<Values, Parsed>,
): RecordForm<Values> {
  const { draft, defaultValues, schema, captureDefaults, onSubmit } = options;
  const project = useOpenProject();
  const { playHaptic } = useAdapters();
  const editedRecord = draft.isNewRecord ? undefined : project.records.findById(draft.recordId);
  const canSave = usePermission(draft.isNewRecord ? 'create' : 'edit', editedRecord);
  const [presetValues] = useState<Partial<Values>>(options.presetValues ?? {});
  const [photos, setPhotos] = useState(draft.photos);
  const [restoredDraftAt, setRestoredDraftAt] = useState(hasInput(draft) ? draft.startedAt : null);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  // The screen still takes input while it slides away.
  const isClosed = useRef(false);

  const form: Form<Values> = useForm({
    initialValues: { ...defaultValues, ...draft.changes, ...presetValues },
    schema,
    onSubmit: handleSubmit,
  });
  const changes = useMemo(
    () => pickBy(form.values, (value, name) => !isEqual(value, defaultValues[name])),
    [form.values, defaultValues],
  );
  const isDirty = photos.length > 0 || !isEqual(changes, presetValues);
  // Without the permission to save, closing keeps the draft.
  const guard = useDiscardGuard(canSave && isDirty, () => {
    isClosed.current = true;
    removeDraftAndPhotos();
  });

  const storeDraft = useEffectEvent(() =>
    project.formDrafts.saveDraft({
      ...draft,
      startedAt: restoredDraftAt ?? Date.now(),
      changes: { ...captureDefaults?.(), ...changes },
      photos,
    }),
  );

  useEffect(() => {
    if (isClosed.current) return;

    const write = isDirty ? storeDraft() : project.formDrafts.removeDraft(draft.recordId);
    write.then(
      () => setHasStorageFailed(false),
      () => setHasStorageFailed(true),
    );
  }, [project, draft, isDirty, changes, photos]);

  async function handleSubmit(values: Parsed): Promise<void> {
    if (isClosed.current) return;

    await onSubmit(
      pickBy(values, (_value, name) => name in changes),
      saveRecord,
    );
  }

  async function saveRecord(record: FormRecord): Promise<void> {
    await project.saveRecords(buildFormWrites(record, photos, project.records.findById(record.id)));

    isClosed.current = true;
    runInBackground(project.formDrafts.removeDraft(draft.recordId));
    guard.allowLeaving();
    playHaptic('success');
  }

  function removeDraftAndPhotos(): void {
    runInBackground(discardDraft(project, { recordId: draft.recordId, photos }));
  }

  function resetForm(): void {
    const emptyValues = { ...defaultValues, ...presetValues };
    for (const name of Object.keys(form.values)) form.setValue(name, emptyValues[name]);
    removeDraftAndPhotos();
    setPhotos([]);
    setRestoredDraftAt(null);
  }

  return { ...form, photos, setPhotos, restoredDraftAt, hasStorageFailed, canSave, resetForm };
}
