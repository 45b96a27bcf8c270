import type { Membership } from '@/types/api';
import type { LngLat } from '@/types/geo';

/** A project with `accessLost` stays listed only while it holds work that was never sent. */
export type ProjectStatus = 'ready' | 'awaitingApproval' | 'accessLost';

/** What the Projects screen needs without loading the project's records. */
export interface ProjectSummary {
  status: ProjectStatus;
  membership: Membership;
  /** Null until this device can decrypt the project. */
  name: string | null;
  markerColor: string;
  assetCount: number;
  pendingApprovalCount: number;
  /** Rounded down to the minute. */
  lastSyncedAt: number | null;
  /** A subset of the asset positions, for the thumbnail. */
  previewPositions: LngLat[];
}
