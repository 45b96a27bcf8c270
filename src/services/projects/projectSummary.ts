import type { RecordIndex } from '@/services/records/RecordIndex';
import { DEFAULT_MARKER_COLOR } from '@/theme/colors';
import type { Schemas } from '@/types/api';
import type { ProjectSummary } from '@/types/projects';

const MAX_PREVIEW_POSITION_COUNT = 48;

export function buildInitialSummary(response: Schemas['ProjectResponse']): ProjectSummary {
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
