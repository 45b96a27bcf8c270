import { isEqual } from 'es-toolkit';

import { ApiError } from '@/api/errors';
import { hasPermission } from '@/services/access/permissions';
import type { AccessEvent, Account, Member, Schemas } from '@/types/api';
import {
  findPublicKey,
  getAccountName,
  pickAccess,
  recordAccessEvent,
  requireAccount,
  requireMember,
  toOwnMembership,
  type ProjectCaller,
} from '@dev/memoryServer/access';
import type {
  RouteRequest,
  Routes,
  StoredMembership,
  StoredProject,
} from '@dev/memoryServer/state';

const PAGE_EVENT_COUNT = 100;

export function buildMembership(
  invite: Schemas['InviteRequest'],
  inviter: Account,
): StoredMembership {
  return {
    ...invite,
    id: crypto.randomUUID(),
    account: null,
    accessVersion: crypto.randomUUID(),
    inviterName: getAccountName(inviter),
    addedAt: new Date().toISOString(),
  };
}

export function listCurrentGrants(project: StoredProject): StoredProject['grants'] {
  return project.grants.filter(({ keyVersion }) => keyVersion === project.keyState.keyVersion);
}

export function listReceivedInvites(request: RouteRequest): ProjectCaller[] {
  const account = requireAccount(request);
  return [...request.state.projects.values()].flatMap((project) =>
    project.memberships
      .filter((membership) => !membership.account && membership.email === account.email)
      .map((membership) => ({ state: request.state, account, project, membership })),
  );
}

export function deleteMembership(
  caller: ProjectCaller,
  member: StoredMembership,
  action: AccessEvent['action'],
): void {
  const { project } = caller;
  project.memberships = project.memberships.filter((other) => other !== member);
  if (member.account) project.formerAccounts.push(member.account);
  recordAccessEvent(caller, action, member === caller.membership ? undefined : member);
}

function getNonOwner({ project }: ProjectCaller, membershipId?: string): StoredMembership {
  const member = project.memberships.find(({ id }) => id === membershipId);
  if (!member) throw new ApiError('not_found', `membership ${membershipId} does not exist`);
  if (member.role === 'owner') throw new ApiError('forbidden', 'member is the Owner');
  return member;
}

function getReceivedInvite(request: RouteRequest): ProjectCaller {
  const invite = listReceivedInvites(request).find(
    ({ membership }) => membership.id === request.ids[0],
  );
  if (!invite) throw new ApiError('not_found', `invite ${request.ids[0]} does not exist`);
  return invite;
}

function setAccess(member: StoredMembership, access: Schemas['MemberAccessRequest']): void {
  const previousView = [member.assetScope, member.sampleScope, member.assetIds];
  if (!isEqual(previousView, [access.assetScope, access.sampleScope, access.assetIds]))
    member.accessVersion = crypto.randomUUID();
  Object.assign(member, pickAccess(access), {
    assetIds: access.assetScope === 'all' ? [] : access.assetIds,
  });
}

function buildMemberResponse(project: StoredProject, membership: StoredMembership): Member {
  const { id, email, account, addedAt, assetIds } = membership;
  const publicKey = findPublicKey(account);
  return {
    ...pickAccess(membership),
    id,
    email,
    addedAt,
    assetIds,
    publicKey,
    userId: account?.id ?? null,
    displayName: account?.displayName ?? null,
    status: account ? 'active' : 'invited',
    isKeyChanged: project.grants.some(
      (grant) => grant.userId === account?.id && grant.publicKey !== publicKey,
    ),
    isApproved: listCurrentGrants(project).some((grant) => grant.publicKey === publicKey),
  };
}

export const MEMBER_ROUTES: Routes = {
  'GET /projects/{projectId}/members': (request): Schemas['MemberListResponse'] => {
    const caller = requireMember(request);
    const { project } = caller;
    const isManager = hasPermission(toOwnMembership(caller), 'manageMembers');
    return {
      members: project.memberships
        .filter(({ account }) => account || isManager)
        .map((membership) => buildMemberResponse(project, membership)),
      formerMembers: project.formerAccounts.map(({ id, displayName }) => ({
        userId: id,
        displayName,
      })),
    };
  },

  'POST /projects/{projectId}/members': (request: RouteRequest<Schemas['InviteRequest']>) => {
    const caller = requireMember(request, 'manageMembers');
    const { memberships } = caller.project;
    if (memberships.some(({ email }) => email === request.body.email))
      throw new ApiError('already_member', 'email is a member');

    const invite = buildMembership(request.body, caller.account);
    memberships.push(invite);
    recordAccessEvent(caller, 'invited', invite);
  },

  'PUT /projects/{projectId}/members/{membershipId}': (
    request: RouteRequest<Schemas['MemberAccessRequest']>,
  ) => {
    const caller = requireMember(request, 'manageMembers');
    const member = getNonOwner(caller, request.ids[1]);
    setAccess(member, request.body);
    recordAccessEvent(caller, 'access_changed', member);
  },

  'DELETE /projects/{projectId}/members/{membershipId}': (request) => {
    const isLeaving = requireMember(request).membership.id === request.ids[1];
    const caller = requireMember(request, isLeaving ? 'read' : 'manageMembers');
    const member = getNonOwner(caller, request.ids[1]);
    const removalAction = member.account ? 'removed' : 'invite_revoked';
    deleteMembership(caller, member, isLeaving ? 'left' : removalAction);
  },

  'POST /projects/{projectId}/members/{membershipId}/resend': (request) => {
    const caller = requireMember(request, 'manageMembers');
    recordAccessEvent(caller, 'invite_resent', getNonOwner(caller, request.ids[1]));
  },

  'POST /projects/{projectId}/transfer': (request: RouteRequest<Schemas['TransferRequest']>) => {
    const caller = requireMember(request, 'transferOwnership');
    const member = getNonOwner(caller, request.body.membershipId);
    setAccess(member, caller.membership);
    caller.membership.role = 'admin';
    recordAccessEvent(caller, 'ownership_transferred', member);
  },

  'GET /projects/{projectId}/access-events': (request): AccessEvent[] => {
    const { events } = requireMember(request, 'manageMembers').project;
    return events
      .filter(({ id }) => id < Number(request.query.get('before') ?? Infinity))
      .slice(0, PAGE_EVENT_COUNT);
  },

  'POST /invites/{membershipId}/accept': (request) => {
    const caller = getReceivedInvite(request);
    caller.membership.account = caller.account;
    recordAccessEvent(caller, 'invite_accepted');
  },

  'POST /invites/{membershipId}/decline': (request) => {
    const caller = getReceivedInvite(request);
    deleteMembership(caller, caller.membership, 'invite_declined');
  },
};
