import { parseISO } from 'date-fns';

import type { MemberAccess, Membership, Role } from '@/types/api';

export type Action =
  | 'read'
  | 'create'
  | 'edit'
  | 'delete'
  | 'manageProject'
  | 'manageMembers'
  | 'deleteProject'
  | 'transferOwnership';

export interface PermissionTarget {
  createdBy: string;
  /** For an asset: its samples. Those by other members block a delete under `editScope: 'own'`. */
  samples?: readonly { createdBy: string }[];
}

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  admin: 'Admin',
  editor: 'Editor',
  viewer: 'Viewer',
};

const ROLES_BY_ACTION: Record<Action, readonly Role[]> = {
  read: ['owner', 'admin', 'editor', 'viewer'],
  create: ['owner', 'admin', 'editor'],
  edit: ['owner', 'admin', 'editor'],
  delete: ['owner', 'admin', 'editor'],
  manageProject: ['owner', 'admin'],
  manageMembers: ['owner', 'admin'],
  deleteProject: ['owner'],
  transferOwnership: ['owner'],
};

/** Decides which controls to show. The database enforces the same rules. */
export function hasPermission(
  membership: Membership,
  action: Action,
  record?: PermissionTarget,
): boolean {
  if (isExpired(membership) || !ROLES_BY_ACTION[action].includes(membership.role)) return false;

  const isChange = action === 'edit' || action === 'delete';
  if (!isChange || !record || membership.editScope === 'all') return true;

  const affectedRecords = action === 'delete' ? [record, ...(record.samples ?? [])] : [record];
  return affectedRecords.every(({ createdBy }) => createdBy === membership.userId);
}

export function isManagerRole(role: Role): boolean {
  return ROLES_BY_ACTION.manageMembers.includes(role);
}

export function isExpired({ expiresAt }: MemberAccess, nowMs = Date.now()): boolean {
  return expiresAt !== null && parseISO(expiresAt).getTime() <= nowMs;
}

export function hasLimitedView({ assetScope, sampleScope }: MemberAccess): boolean {
  return assetScope !== 'all' || sampleScope !== 'all';
}
