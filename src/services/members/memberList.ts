import { deburr, partition } from 'es-toolkit';

import { isExpired } from '@/services/access/permissions';
import type { Member, MemberKey, Role } from '@/types/api';
import { compareText } from '@/utils/compareText';

const ROLE_ORDER: readonly Role[] = ['owner', 'admin', 'editor', 'viewer'];

export interface MemberGroups {
  /** Everyone who accepted an invite, by role and then by name. */
  team: Member[];
  invites: Member[];
  /** Unexpired members whose current key has the newest data key. */
  approved: Member[];
  /** Unexpired members whose current key needs approval. */
  unapproved: (Member & MemberKey)[];
}

export function groupMembers(members: readonly Member[]): MemberGroups {
  const [team, invites] = partition(members, ({ status }) => status === 'active');
  team.sort(compareMembers);
  const unexpired = team.filter((member) => !isExpired(member));

  return {
    team,
    invites,
    approved: unexpired.filter((member) => member.isApproved),
    unapproved: unexpired.filter(hasMemberKey).filter((member) => !member.isApproved),
  };
}

/** Matches part of the name or the email, ignoring case and accents. A blank query matches everyone. */
export function searchMembers<Item extends Pick<Member, 'displayName' | 'email'>>(
  members: readonly Item[],
  query: string,
): Item[] {
  const foldText = (text: string) => deburr(text).toLowerCase();
  const foldedQuery = foldText(query.trim());
  return members.filter(({ displayName, email }) =>
    foldText(`${displayName ?? ''} ${email}`).includes(foldedQuery),
  );
}

export function getMemberName({
  displayName,
  email,
}: Pick<Member, 'displayName' | 'email'>): string {
  return displayName ?? email;
}

/** Returns the first word of the member's name. */
export function getShortName(member: Member): string {
  return getMemberName(member).replace(/\s.*/, '');
}

/** Example: `MO` for Maya N. Okafor. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([character]) => character);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function hasMemberKey(member: Member): member is Member & MemberKey {
  return member.userId !== null && member.publicKey !== null;
}

function compareMembers(left: Member, right: Member): number {
  return (
    ROLE_ORDER.indexOf(left.role) - ROLE_ORDER.indexOf(right.role) ||
    compareText(getMemberName(left), getMemberName(right))
  );
}
