import { sumBy } from 'es-toolkit';

import type { ProjectSession } from '@/services/projects/ProjectSession';
import { countUnsynced } from '@/services/sync/countUnsynced';

/** Counts the assets, samples, shapes, settings and drafts whose changes exist only on this device. */
export function countUnsentWork(projects: readonly ProjectSession[]): number {
  return sumBy(projects, (project) => {
    const { outbox, photoUploader } = project;
    const entries = [...outbox.getPendingWrites(), ...outbox.getRejectedWrites()];
    const photos = photoUploader.uploads.getState().map(({ photo }) => photo);
    const records = [...entries.map(({ record }) => record), ...photos];
    return countUnsynced(records) + project.countDrafts();
  });
}
