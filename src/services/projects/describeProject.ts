import { toLngLat } from '@/services/geo/coordinates';
import { formatRoundedDistance } from '@/services/geo/formatPosition';
import { getDistanceM } from '@/services/geo/measurement';
import type { Member } from '@/types/api';
import type { UnitSystem } from '@/types/geo';
import type { LocationFix } from '@/types/locationAdapters';
import type { ProjectSummary } from '@/types/projects';
import { formatCount } from '@/utils/formatNumber';

const ON_SITE_DISTANCE_M = 500;

export function getProjectName({ name }: ProjectSummary): string {
  return name ?? 'Encrypted project';
}

/** Example: `48 assets · 12 km away`. */
export function describeProject(
  summary: ProjectSummary,
  fix: LocationFix | null,
  units: UnitSystem,
): string {
  if (summary.status === 'awaitingApproval') return 'Waiting for approval';
  if (summary.status === 'accessLost') return 'Access ended · your unsynced work is kept';

  const assetText = formatCount(summary.assetCount, 'asset');
  if (!fix || summary.previewPositions.length === 0) return assetText;

  const distanceM = Math.min(
    ...summary.previewPositions.map((position) => getDistanceM(toLngLat(fix), position)),
  );
  if (distanceM <= ON_SITE_DISTANCE_M) return `${assetText} · you’re here`;
  return `${assetText} · ${formatRoundedDistance(distanceM, units)} away`;
}

/** Example: `4 people · 1 invite pending`. */
export function describeTeam(members: readonly Member[]): string {
  const inviteCount = members.filter(({ status }) => status === 'invited').length;
  const peopleText = formatCount(members.length - inviteCount, 'person', 'people');
  return inviteCount > 0
    ? `${peopleText} · ${formatCount(inviteCount, 'invite')} pending`
    : peopleText;
}
