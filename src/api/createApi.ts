import { createHttpClient, type HttpClientOptions } from '@/api/httpClient';
import type { AccessEvent, Account, DeviceSession, Schemas, WriteRequest } from '@/types/api';
import type { SocketOptions } from '@/types/coreAdapters';

export type Api = ReturnType<typeof createApi>;

/** One function per server route. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- `Api` is derived from it
export function createApi(options: HttpClientOptions) {
  const { request, upload, download } = createHttpClient(options);

  return {
    requestCode: (email: string) => request('POST', '/auth/code', { email }),
    verifyCode: (body: Schemas['VerifyRequest']) =>
      request<Schemas['SignInResponse']>('POST', '/auth/verify', body),
    verifyPassword: (body: Schemas['LoginRequest']) =>
      request<Schemas['SignInResponse']>('POST', '/auth/login', body),
    signOut: () => request('POST', '/auth/logout'),

    getAccount: () => request<Account>('GET', '/account'),
    setDisplayName: (displayName: string) => request<Account>('PATCH', '/account', { displayName }),
    setPassword: (password: string) => request<Account>('PUT', '/account/password', { password }),
    setAccountKey: (body: Schemas['AccountKeyRequest']) =>
      request<Account>('POST', '/account/keys', body),
    deleteAccount: () => request('DELETE', '/account'),
    listDeviceSessions: () => request<DeviceSession[]>('GET', '/account/sessions'),
    revokeDeviceSession: (sessionId: string) => request('DELETE', `/account/sessions/${sessionId}`),

    listProjects: () => request<Schemas['ProjectsResponse']>('GET', '/projects'),
    createProject: (body: Schemas['ProjectCreateRequest']) => request('POST', '/projects', body),
    deleteProject: (projectId: string) => request('DELETE', `/projects/${projectId}`),
    getProjectKeys: (projectId: string) =>
      request<Schemas['ProjectKeysResponse']>('GET', `/projects/${projectId}/keys`),
    updateProjectKeys: (projectId: string, body: Schemas['ProjectKeysRequest']) =>
      request('PUT', `/projects/${projectId}/keys`, body),

    listMembers: (projectId: string) =>
      request<Schemas['MemberListResponse']>('GET', `/projects/${projectId}/members`),
    inviteMember: (projectId: string, body: Schemas['InviteRequest']) =>
      request('POST', `/projects/${projectId}/members`, body),
    updateMember: (projectId: string, membershipId: string, body: Schemas['MemberAccessRequest']) =>
      request('PUT', `/projects/${projectId}/members/${membershipId}`, body),
    removeMember: (projectId: string, membershipId: string) =>
      request('DELETE', `/projects/${projectId}/members/${membershipId}`),
    resendInvite: (projectId: string, membershipId: string) =>
      request('POST', `/projects/${projectId}/members/${membershipId}/resend`),
    transferOwnership: (projectId: string, membershipId: string) =>
      request('POST', `/projects/${projectId}/transfer`, { membershipId }),
    acceptInvite: (membershipId: string) => request('POST', `/invites/${membershipId}/accept`),
    declineInvite: (membershipId: string) => request('POST', `/invites/${membershipId}/decline`),
    listAccessEvents: (projectId: string, beforeId = Number.MAX_SAFE_INTEGER) =>
      request<AccessEvent[]>('GET', `/projects/${projectId}/access-events?before=${beforeId}`),

    pushWrites: (projectId: string, writes: WriteRequest[]) =>
      request<Schemas['WriteBatchResponse']>('POST', `/projects/${projectId}/writes`, { writes }),
    pullChanges: (projectId: string, since: number, limit: number) =>
      request<Schemas['ChangesResponse']>(
        'GET',
        `/projects/${projectId}/changes?since=${since}&limit=${limit}`,
      ),
    listRevisions: (projectId: string, recordId: string) =>
      request<Schemas['RevisionResponse'][]>(
        'GET',
        `/projects/${projectId}/records/${recordId}/revisions`,
      ),
    openLiveSocket: (projectId: string, handlers: Omit<SocketOptions, 'url' | 'token'>) =>
      options.adapters.openSocket({
        ...handlers,
        url: `${options.apiUrl.replace(/^http/, 'ws')}/projects/${projectId}/live`,
        token: options.token ?? '',
      }),

    uploadPhoto: (photoId: string, ciphertext: Uint8Array) =>
      upload('/photos', { photoId }, ciphertext),
    getPhotoUrl: (photoId: string) =>
      request<Schemas['PhotoUrlResponse']>('GET', `/photos/${photoId}/url`),
    downloadPhoto: download,
  };
}
