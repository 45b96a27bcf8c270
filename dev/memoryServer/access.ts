import { attempt } from 'es-toolkit';

import { ApiError } from '@/api/errors';
import { hasPermission, isExpired, type Action } from '@/services/access/permissions';
import type { AccessEvent, Account, Envelope, Membership, Schemas } from '@/types/api';
import type {
  RouteRequest,
  ServerState,
  StoredMembership,
  StoredProject,
} from '@dev/memoryServer/state';

type Credentials = Pick<RouteRequest, 'state' | 'token'>;

export interface ProjectCaller {
  state: ServerState;
  account: Account;
  project: StoredProject;
  membership: StoredMembership;
}

export function requireAccount({ state, token }: Credentials): Account {
  const session = state.sessions.find(({ id }) => id === token);
  if (!session) throw new ApiError('unauthenticated', 'token has no session');
  return session.account;
}

export function requireMember(
  request: Credentials & { ids: string[] },
  action: Action = 'read',
): ProjectCaller {
  const account = requireAccount(request);
  const project = request.state.projects.get(request.ids[0] ?? '');
  const membership =
    project && listActiveMemberships(project).find((candidate) => candidate.account === account);
  if (!project || !membership) throw new ApiError('project_not_found', 'caller is not a member');

  const caller = { state: request.state, account, project, membership };
  if (!hasPermission(toOwnMembership(caller), action))
    throw new ApiError('forbidden', `role does not allow ${action}`);
  return caller;
}

export function listOwnProjects(request: Credentials): ProjectCaller[] {
  requireAccount(request);
  return [...request.state.projects.keys()].flatMap(
    (id) => attempt(() => requireMember({ ...request, ids: [id] }))[1] ?? [],
  );
}

export function listActiveMemberships(project: StoredProject): StoredMembership[] {
  return project.memberships.filter((membership) => membership.account && !isExpired(membership));
}

export function pickAccess({
  role,
  assetScope,
  sampleScope,
  editScope,
  expiresAt,
}: Schemas['MemberAccess']): Schemas['MemberAccess'] {
  return { role, assetScope, sampleScope, editScope, expiresAt };
}

export function toOwnMembership({ account, membership }: ProjectCaller): Membership {
  return {
    ...pickAccess(membership),
    id: membership.id,
    userId: account.id,
    accessVersion: membership.accessVersion,
  };
}

export function isVisible(
  { account, membership }: ProjectCaller,
  { assetId, sampleId, createdBy }: Envelope,
): boolean {
  const isAssetVisible =
    !assetId || membership.assetScope === 'all' || membership.assetIds.includes(assetId);
  return (
    isAssetVisible && (!sampleId || membership.sampleScope === 'all' || createdBy === account.id)
  );
}

export function findPublicKey(account: Account | null): string | null {
  return account?.keys.find((key) => key.isCurrent)?.publicKey ?? null;
}

export function getAccountName(account: Account): string {
  return account.displayName ?? account.email;
}

export function recordAccessEvent(
  caller: ProjectCaller,
  action: AccessEvent['action'],
  subject?: StoredMembership,
): void {
  const { project, account } = caller;
  const access = action === 'invited' || action === 'access_changed' ? subject : undefined;
  project.events.unshift({
    id: project.events.length + 1,
    action,
    actorName: getAccountName(account),
    subjectName: subject?.account?.displayName ?? subject?.email ?? null,
    access: access ? pickAccess(access) : null,
    assignedAssetCount: access?.assetIds.length ?? null,
    createdAt: new Date().toISOString(),
  });
  publishNotice(caller, 'access');
}

/** Notifies the project's sockets after the current request, and closes those that lost access. */
export function publishNotice({ state, project }: ProjectCaller, type: 'records' | 'access'): void {
  void Promise.resolve().then(() => {
    for (const socket of [...state.sockets].filter(({ url }) => url.includes(project.id))) {
      const [error] = attempt(() =>
        requireMember({ state, token: socket.token, ids: [project.id] }),
      );
      if (!error)
        socket.onMessage(
          JSON.stringify({ type, cursor: type === 'records' ? project.changeSeq : undefined }),
        );
      else if (state.sockets.delete(socket)) socket.onClose();
    }
  });
}
