import { differenceWith } from 'es-toolkit';

import { ApiError } from '@/api/errors';
import { hasPermission } from '@/services/access/permissions';
import { isSameMemberKey } from '@/services/keys/approvedKeys';
import type { MemberKey, Schemas } from '@/types/api';
import {
  findPublicKey,
  listActiveMemberships,
  listOwnProjects,
  pickAccess,
  publishNotice,
  recordAccessEvent,
  requireAccount,
  requireMember,
  toOwnMembership,
  type ProjectCaller,
} from '@dev/memoryServer/access';
import { applyWrite } from '@dev/memoryServer/applyWrite';
import {
  buildMembership,
  listCurrentGrants,
  listReceivedInvites,
} from '@dev/memoryServer/memberRoutes';
import { getVisibleRecord, listVisibleRecords } from '@dev/memoryServer/recordRoutes';
import type { RouteRequest, Routes, StoredProject } from '@dev/memoryServer/state';

const OWNER_ACCESS = {
  role: 'owner',
  assetScope: 'all',
  sampleScope: 'all',
  editScope: 'all',
  expiresAt: null,
} as const;

function listMemberKeys(project: StoredProject): MemberKey[] {
  return listActiveMemberships(project).flatMap(({ account }) => {
    const publicKey = findPublicKey(account);
    return account && publicKey ? [{ userId: account.id, publicKey }] : [];
  });
}

function isRotationRequired(project: StoredProject): boolean {
  return (
    differenceWith(listCurrentGrants(project), listMemberKeys(project), isSameMemberKey).length > 0
  );
}

function buildProjectResponse(caller: ProjectCaller): Schemas['ProjectResponse'] {
  const { project, account } = caller;
  const isManager = hasPermission(toOwnMembership(caller), 'manageMembers');
  const pendingKeys = differenceWith(
    listMemberKeys(project),
    listCurrentGrants(project),
    isSameMemberKey,
  );

  return {
    id: project.id,
    membership: toOwnMembership(caller),
    record: getVisibleRecord(caller, project.id).envelope,
    keyVersion: project.keyState.keyVersion,
    grants: project.grants.filter(({ userId }) => userId === account.id),
    assetCount: listVisibleRecords(caller).filter(
      ({ envelope }) => envelope.collection === 'asset' && !envelope.deleted,
    ).length,
    isRotationRequired: isManager && isRotationRequired(project),
    pendingApprovalCount: isManager ? pendingKeys.length : 0,
  };
}

export const PROJECT_ROUTES: Routes = {
  'GET /projects': (request): Schemas['ProjectsResponse'] => ({
    projects: listOwnProjects(request).map(buildProjectResponse),
    invites: listReceivedInvites(request).map(
      ({ project, membership: { id, inviterName, addedAt, ...access } }) => ({
        ...pickAccess(access),
        id,
        projectId: project.id,
        inviterName,
        addedAt,
      }),
    ),
    serverEpoch: request.state.serverEpoch,
  }),

  'POST /projects': (request: RouteRequest<Schemas['ProjectCreateRequest']>) => {
    const account = requireAccount(request);
    const { id, approvedKeys, grant, writes } = request.body;
    if (request.state.projects.has(id)) throw new ApiError('project_exists', `${id} exists`);

    request.state.projects.set(id, {
      id,
      changeSeq: 0,
      keyState: { keyVersion: 1, revision: 1, approvedKeys },
      grants: [{ ...grant, keyVersion: 1 }],
      memberships: [
        {
          ...buildMembership({ ...OWNER_ACCESS, assetIds: [], email: account.email }, account),
          account,
        },
      ],
      formerAccounts: [],
      records: new Map(),
      events: [],
    });

    const caller = requireMember({ ...request, ids: [id] });
    writes.forEach((write) => applyWrite(caller, write));
    recordAccessEvent(caller, 'project_created');
  },

  'DELETE /projects/{projectId}': (request) => {
    const caller = requireMember(request, 'deleteProject');
    request.state.projects.delete(caller.project.id);
    publishNotice(caller, 'access');
  },

  'GET /projects/{projectId}/keys': (request): Schemas['ProjectKeysResponse'] => {
    const { project } = requireMember(request, 'manageMembers');
    return {
      ...project.keyState,
      isRotationRequired: isRotationRequired(project),
      memberKeys: listMemberKeys(project),
    };
  },

  'PUT /projects/{projectId}/keys': (request: RouteRequest<Schemas['ProjectKeysRequest']>) => {
    const caller = requireMember(request, 'manageMembers');
    const { project } = caller;
    const { expectedRevision, keyVersion, approvedKeys, grants } = request.body;
    const hasStaleGrant =
      differenceWith(grants, listMemberKeys(project), isSameMemberKey).length > 0;
    if (expectedRevision !== project.keyState.revision || hasStaleGrant)
      throw new ApiError('key_revision_conflict', 'key state has changed');

    const isRotation = keyVersion > project.keyState.keyVersion;
    project.keyState = { keyVersion, approvedKeys, revision: expectedRevision + 1 };
    project.grants = [
      ...differenceWith(project.grants, grants, isSameMemberKey),
      ...grants.map((grant) => ({ ...grant, keyVersion })),
    ];

    if (isRotation) return recordAccessEvent(caller, 'key_rotated');
    recordAccessEvent(
      caller,
      'key_approved',
      project.memberships.find(({ account }) => account?.id === grants[0]?.userId),
    );
  },
};
