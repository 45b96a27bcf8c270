import { buildHistory } from '@/services/history/buildHistory';
import type { RecordVersion } from '@/services/history/loadVersions';
import type { Asset } from '@/types/records';
import { buildAsset } from '@dev/testing/builders';

const CONTEXT = { fields: [], units: 'metric' } as const;

function buildVersion(
  overrides: Partial<Asset>,
  flags: Partial<RecordVersion> = {},
): RecordVersion {
  return { record: buildAsset(overrides), isSuperseded: false, isPending: false, ...flags };
}

it('names the event of each version, newest first', () => {
  const serverVersions = [
    buildVersion({ updatedAt: 1 }),
    buildVersion({ updatedAt: 2 }),
    buildVersion({ updatedAt: 3, deleted: true }),
    buildVersion({ updatedAt: 4 }),
  ];

  const entries = buildHistory({ serverVersions, localVersions: [] }, CONTEXT);

  expect(entries.map(({ event }) => event)).toEqual(['restored', 'deleted', 'edited', 'created']);
});

it('lists once a version that is both on the server and on the device', () => {
  const versions = [buildVersion({})];

  expect(buildHistory({ serverVersions: versions, localVersions: versions }, CONTEXT)).toHaveLength(
    1,
  );
});

it('does not call the oldest local version the creation before the server answers', () => {
  const [entry] = buildHistory(
    { serverVersions: null, localVersions: [buildVersion({})] },
    CONTEXT,
  );

  expect(entry?.event).toBe('saved');
});

it('skips a superseded write when it compares versions', () => {
  const serverVersions = [
    buildVersion({ updatedAt: 1, name: 'Original' }),
    buildVersion({ updatedAt: 2, name: 'Superseded' }, { isSuperseded: true }),
    buildVersion({ updatedAt: 3, name: 'Current' }),
  ];

  const [entry] = buildHistory({ serverVersions, localVersions: [] }, CONTEXT);

  expect(entry?.changes).toEqual([{ label: 'Name', before: 'Original', after: 'Current' }]);
});
