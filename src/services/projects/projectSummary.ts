import type { RecordIndex } from '@/services/records/RecordIndex';
import { DEFAULT_MARKER_COLOR } from '@/theme/colors';
import type { Membership, Schemas } from '@/types/api';
import type { ProjectSummary } from '@/types/projects';

const MAX_PREVIEW_POSITION_COUNT = 48;

export function buildInitialSummary(
  response: Pick<Schemas['ProjectResponse'], 'membership' | 'assetCount' | 'pendingApprovalCount'>,
): ProjectSummary {
  return {
    status: 'awaitingApproval',
    membership: response.membership,
    name: null,
    markerColor: DEFAULT_MARKER_COLOR,
    assetCount: response.assetCount,
    pendingApprovalCount: response.pendingApprovalCount,
    lastSyncedAt: null,
    previewPositions: [],
  };
}

/** For a project whose stored summary is unreadable and whose membership has ended. */
export function buildLostSummary(userId: string): ProjectSummary {
  const membership: Membership = {
    id: '',
    userId,
    role: 'viewer',
    assetScope: 'all',
    sampleScope: 'all',
    editScope: 'all',
    expiresAt: null,
    accessVersion: '',
  };
  const summary = buildInitialSummary({ membership, assetCount: 0, pendingApprovalCount: 0 });
  return { ...summary, status: 'accessLost' };
}

/** Returns nothing until the records are loaded. */
export function summarizeRecords(records: RecordIndex): Partial<ProjectSummary> {
  const settings = records.findSettings();
  if (!settings) return {};

  const assets = records.getAssets();
  const stride = Math.ceil(assets.length / MAX_PREVIEW_POSITION_COUNT);
  return {
    name: settings.name,
    markerColor: settings.defaultMarkerColor,
    assetCount: assets.length,
    previewPositions: assets
      .filter((_asset, index) => index % stride === 0)
      .map(({ lng, lat }) => [lng, lat]),
  };
}
