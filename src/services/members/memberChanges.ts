/** Changes to a project's team. Each needs a connection and ends by refreshing the stored state. */
import {
  mergeAccess,
  normalizeAccess,
  toAccessRequest,
  type AccessRequest,
} from '@/services/members/accessRequest';
import type { ProjectSession } from '@/services/projects/ProjectSession';
import type { Member } from '@/types/api';
import { UserError } from '@/utils/errors';

export async function sendInvite(
  project: ProjectSession,
  email: string,
  access: AccessRequest,
): Promise<void> {
  const request = await prepareRequest(project, access);
  await project.context.api.inviteMember(project.id, { ...request, email });
  await refreshTeam(project);
}

export async function resendInvite(project: ProjectSession, membershipId: string): Promise<void> {
  await project.context.api.resendInvite(project.id, membershipId);
  await refreshTeam(project);
}

/** `initialMember` is the version that the user edited. Only their own changes are applied. */
export async function updateMemberAccess(
  project: ProjectSession,
  initialMember: Member,
  edited: AccessRequest,
): Promise<void> {
  const { api } = project.context;
  const { members } = await api.listMembers(project.id);
  const latestMember = members.find(({ id }) => id === initialMember.id) ?? initialMember;
  const access = mergeAccess({
    initial: toAccessRequest(initialMember),
    edited,
    latest: toAccessRequest(latestMember),
  });

  await api.updateMember(project.id, initialMember.id, await prepareRequest(project, access));
  await refreshTeam(project);
}

/** Removes a member or revokes an invite. */
export async function removeMembership(
  project: ProjectSession,
  membershipId: string,
): Promise<void> {
  await project.context.api.removeMember(project.id, membershipId);
  await refreshTeam(project);
}

/** Pushes the queue first, because the server rejects it afterwards. */
export async function leaveProject(project: ProjectSession): Promise<void> {
  await project.sync.syncNow();
  await removeMembership(project, project.summary.value.membership.id);
}

export async function transferOwnership(
  project: ProjectSession,
  membershipId: string,
): Promise<void> {
  await project.context.api.transferOwnership(project.id, membershipId);
  await refreshTeam(project);
}

/** The server can assign only the assets that it stores, so queued ones are pushed first. */
async function prepareRequest(
  { records, sync }: ProjectSession,
  access: AccessRequest,
): Promise<AccessRequest> {
  const request = normalizeAccess(access);
  const isUnconfirmed = (id: string) => !records.findConfirmed(id);
  const queuedIds = request.assetIds.filter((id) => records.findById(id) && isUnconfirmed(id));
  if (queuedIds.length > 0) await sync.syncNow();

  if (queuedIds.some(isUnconfirmed)) {
    throw new UserError('Some of the chosen assets have not synced yet. Try again once they have.');
  }
  return request;
}

/**
 * Also rotates the keyring if that is required. The change is already committed, so a failure is
 * not reported to the caller; the scheduler repeats a failed refresh.
 */
async function refreshTeam(project: ProjectSession): Promise<void> {
  await Promise.allSettled([project.refreshAccess(), project.refreshMembers()]);
}
