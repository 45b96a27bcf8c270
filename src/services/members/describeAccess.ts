import { parseISO } from 'date-fns';
import { compact } from 'es-toolkit';

import type { AccessEvent, MemberAccess } from '@/types/api';
import { formatDate } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';

/** Example: `24 assets · own samples · until 31 Mar 2027`. A null count is unknown to this user. */
export function describeAccess(access: MemberAccess, assignedAssetCount: number | null): string {
  const assignedText =
    assignedAssetCount === null ? 'Assigned assets' : formatCount(assignedAssetCount, 'asset');
  const allText = access.sampleScope === 'all' ? 'All data' : 'All assets';

  return compact([
    access.assetScope === 'assigned' ? assignedText : allText,
    access.sampleScope === 'own' && 'own samples',
    access.editScope === 'own' && 'changes own records',
    access.expiresAt && `until ${formatDate(parseISO(access.expiresAt))}`,
  ]).join(' · ');
}

export function describeAccessEvent({ action, actorName, subjectName }: AccessEvent): string {
  const subject = subjectName ?? 'a member';
  const predicates: Record<AccessEvent['action'], string> = {
    project_created: 'created the project',
    invited: `invited ${subject}`,
    invite_resent: `resent the invite to ${subject}`,
    invite_revoked: `revoked the invite to ${subject}`,
    invite_accepted: 'joined',
    invite_declined: 'declined their invite',
    access_changed: `changed access for ${subject}`,
    key_approved: `approved ${subject}`,
    key_reset: 'reset their key',
    key_rotated: 'renewed the project key',
    removed: `removed ${subject}`,
    left: 'left',
    ownership_transferred: `made ${subject} the Owner`,
  };
  return `${actorName} ${predicates[action]}`;
}
