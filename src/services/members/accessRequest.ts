import { difference, pick, pickBy, union } from 'es-toolkit';

import { isManagerRole } from '@/services/access/permissions';
import type { Member, Schemas } from '@/types/api';

export type AccessRequest = Schemas['MemberAccessRequest'];

export const DEFAULT_ACCESS: AccessRequest = {
  role: 'editor',
  assetScope: 'all',
  sampleScope: 'all',
  editScope: 'all',
  expiresAt: null,
  assetIds: [],
};

export function toAccessRequest(member: Member): AccessRequest {
  return pick(member, ['role', 'assetScope', 'sampleScope', 'editScope', 'expiresAt', 'assetIds']);
}

/** Clears the limits that do not apply. A form retains them, so switching back loses no input. */
export function normalizeAccess(access: AccessRequest): AccessRequest {
  if (isManagerRole(access.role)) return { ...DEFAULT_ACCESS, role: access.role };

  return {
    ...access,
    editScope: access.role === 'viewer' ? 'all' : access.editScope,
    assetIds: access.assetScope === 'all' ? [] : access.assetIds,
  };
}

/**
 * A three-way merge: applies the difference between `initial` and `edited` to `latest`. While a form
 * is open, another manager can change the member, and each asset they create is assigned to them.
 */
export function mergeAccess(
  versions: Record<'initial' | 'edited' | 'latest', AccessRequest>,
): AccessRequest {
  const { initial, edited, latest } = versions;
  const addedIds = difference(edited.assetIds, initial.assetIds);
  const removedIds = difference(initial.assetIds, edited.assetIds);

  return {
    ...latest,
    ...pickBy(edited, (value, key) => value !== initial[key]),
    assetIds: union(difference(latest.assetIds, removedIds), addedIds),
  };
}
