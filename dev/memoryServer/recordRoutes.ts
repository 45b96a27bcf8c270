import { addHours } from 'date-fns';

import { ApiError } from '@/api/errors';
import { isNewerVersion } from '@/services/records/recordParts';
import type { Schemas } from '@/types/api';
import {
  isVisible,
  listOwnProjects,
  publishNotice,
  requireMember,
  type ProjectCaller,
} from '@dev/memoryServer/access';
import { applyWrite } from '@dev/memoryServer/applyWrite';
import type { RouteRequest, Routes, StoredRecord } from '@dev/memoryServer/state';

export const MEMORY_SERVER_URL = 'http://memory.invalid';

export function listVisibleRecords(caller: ProjectCaller): StoredRecord[] {
  return [...caller.project.records.values()].filter(({ envelope }) => isVisible(caller, envelope));
}

export function getVisibleRecord(caller: ProjectCaller | undefined, recordId = ''): StoredRecord {
  const record = caller?.project.records.get(recordId);
  if (!caller || !record || !isVisible(caller, record.envelope))
    throw new ApiError('not_found', `record ${recordId} does not exist`);
  return record;
}

function requirePhoto(request: RouteRequest<unknown>, photoId = ''): void {
  getVisibleRecord(
    listOwnProjects(request).find(({ project }) => project.records.has(photoId)),
    photoId,
  );
}

export const RECORD_ROUTES: Routes = {
  'POST /projects/{projectId}/writes': (
    request: RouteRequest<Schemas['WriteBatchRequest']>,
  ): Schemas['WriteBatchResponse'] => {
    const caller = requireMember(request, 'create');
    const { project } = caller;
    if (request.body.writes.some(({ keyVersion }) => keyVersion !== project.keyState.keyVersion)) {
      throw new ApiError(
        'key_version_mismatch',
        `keyVersion must be ${project.keyState.keyVersion}`,
      );
    }

    const cursorBefore = project.changeSeq;
    const results = request.body.writes.map((write) => applyWrite(caller, write));
    publishNotice(caller, 'records');
    return {
      results,
      cursorBefore,
      cursorAfter: project.changeSeq,
      accessVersion: caller.membership.accessVersion,
      serverEpoch: request.state.serverEpoch,
    };
  },

  'GET /projects/{projectId}/changes': (request): Schemas['ChangesResponse'] => {
    const caller = requireMember(request);
    const changes = listVisibleRecords(caller)
      .filter(({ changeSeq }) => changeSeq > Number(request.query.get('since')))
      .sort((a, b) => a.changeSeq - b.changeSeq);
    const page = changes.slice(0, Number(request.query.get('limit') ?? Infinity));
    const nextRecord = changes[page.length];

    return {
      records: page.map(({ envelope }) => envelope),
      cursor: nextRecord ? nextRecord.changeSeq - 1 : caller.project.changeSeq,
      latestCursor: caller.project.changeSeq,
      hasMore: nextRecord !== undefined,
      accessVersion: caller.membership.accessVersion,
      serverEpoch: request.state.serverEpoch,
    };
  },

  'GET /projects/{projectId}/records/{recordId}/revisions': (
    request,
  ): Schemas['RevisionResponse'][] =>
    [...getVisibleRecord(requireMember(request), request.ids[1]).revisions].sort((a, b) =>
      isNewerVersion(a.record, b.record) ? -1 : 1,
    ),

  'POST /photos': (request: RouteRequest<{ photoId: string; bytes: Uint8Array }>) => {
    requirePhoto(request, request.body.photoId);
    request.state.photoFiles.set(request.body.photoId, request.body.bytes);
  },

  'GET /photos/{photoId}/url': (request): Schemas['PhotoUrlResponse'] => {
    requirePhoto(request, request.ids[0]);
    return {
      url: `${MEMORY_SERVER_URL}/dev/media/${request.ids[0]}`,
      expiresAt: addHours(Date.now(), 1).toISOString(),
    };
  },

  'GET /dev/media/{photoId}': ({ state, ids: [photoId = ''] }) => {
    const bytes = state.photoFiles.get(photoId);
    if (!bytes) throw new ApiError('not_found', `photo ${photoId} is not uploaded`);
    return bytes;
  },
};
