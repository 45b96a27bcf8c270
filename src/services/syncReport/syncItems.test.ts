import { RecordIndex } from '@/services/records/RecordIndex';
import { buildSyncReport, listConflictingAssets } from '@/services/syncReport/syncItems';
import { buildAsset, buildMembership, buildPhoto } from '@dev/testing/builders';

const NO_SOURCES = {
  drafts: [],
  drawings: [],
  entries: [],
  uploads: [],
  canUpload: true,
  conflictingAssets: [],
  corruptRecords: [],
  records: new RecordIndex(),
};

it.each([
  ['pending', 'waiting', true],
  ['forbidden', 'rejected', true],
  ['invalid', 'rejected', true],
  ['superseded', 'notice', false],
  ['asset_deleted', 'notice', false],
] as const)('lists a %s write as %s, with hasUnsentWork %s', (status, kind, hasUnsentWork) => {
  const entry = { record: buildAsset(), op: 'set', status, queuedAt: 0, asset: null } as const;

  const report = buildSyncReport({ ...NO_SOURCES, entries: [entry] });

  expect([...report.attentionItems, ...report.waitingItems]).toMatchObject([{ kind }]);
  expect(report.hasUnsentWork).toBe(hasUnsentWork);
});

it('lists an image as waiting after its record has been sent', () => {
  const report = buildSyncReport({
    ...NO_SOURCES,
    uploads: [{ photo: buildPhoto(), state: 'pending' }],
  });

  expect(report.waitingItems).toHaveLength(1);
});

it('lists a failed upload only as needing attention', () => {
  const report = buildSyncReport({
    ...NO_SOURCES,
    uploads: [{ photo: buildPhoto(), state: 'failed' }],
  });

  expect(report).toMatchObject({ attentionItems: [{ kind: 'failedPhoto' }], waitingItems: [] });
});

it('lists an image as rejected if its record was sent and the user cannot upload', () => {
  const report = buildSyncReport({
    ...NO_SOURCES,
    uploads: [{ photo: buildPhoto(), state: 'pending' }],
    canUpload: false,
  });

  expect(report).toMatchObject({ attentionItems: [{ kind: 'rejectedImage' }], waitingItems: [] });
});

it('omits a duplicate code that the member cannot edit', () => {
  const asset = buildAsset({ code: 'T-014', hasCodeConflict: true });

  expect(listConflictingAssets([asset], buildMembership({ role: 'viewer' }))).toEqual([]);
});
