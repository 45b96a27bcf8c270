import { ApiError } from '@/api/errors';
import type { Account, DeviceSession, Schemas } from '@/types/api';
import {
  findPublicKey,
  listOwnProjects,
  publishNotice,
  recordAccessEvent,
  requireAccount,
} from '@dev/memoryServer/access';
import { deleteMembership } from '@dev/memoryServer/memberRoutes';
import type { RouteRequest, Routes, ServerState, StoredSession } from '@dev/memoryServer/state';

function startSession(
  state: ServerState,
  email: string,
  deviceName: string,
): Schemas['SignInResponse'] {
  const knownAccount = state.accounts.find((account) => account.email === email);
  const account = knownAccount ?? {
    id: crypto.randomUUID(),
    email,
    displayName: null,
    hasPassword: false,
    keys: [],
  };
  if (!knownAccount) state.accounts.push(account);

  const token = crypto.randomUUID();
  state.sessions.unshift({ id: token, account, deviceName, createdAt: new Date().toISOString() });
  return { token, account };
}

function revokeSessions(
  request: RouteRequest<unknown>,
  isRevoked: (session: StoredSession) => boolean,
): void {
  const account = requireAccount(request);
  listOwnProjects(request).forEach((caller) => publishNotice(caller, 'access'));
  request.state.sessions = request.state.sessions.filter(
    (session) => session.account !== account || !isRevoked(session),
  );
}

export const ACCOUNT_ROUTES: Routes = {
  'GET /dev/mailbox': ({ state, query }) =>
    state.mailbox.filter(({ recipient }) => recipient === (query.get('recipient') ?? recipient)),

  'POST /auth/code': ({ state, body }: RouteRequest<Schemas['CodeRequest']>) => {
    const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
    state.signInCodes.set(body.email, code);
    state.mailbox.unshift({
      recipient: body.email,
      subject: 'Sign-in code',
      body: `Your sign-in code is ${code}`,
    });
  },

  'POST /auth/verify': ({ state, body }: RouteRequest<Schemas['VerifyRequest']>) => {
    if (state.signInCodes.get(body.email) !== body.code)
      throw new ApiError('invalid_code', 'code is incorrect');
    state.signInCodes.delete(body.email);
    return startSession(state, body.email, body.deviceName);
  },

  'POST /auth/login': ({ state, body }: RouteRequest<Schemas['LoginRequest']>) => {
    if (state.passwords.get(body.email) !== body.password)
      throw new ApiError('invalid_credentials', 'password is incorrect');
    return startSession(state, body.email, body.deviceName);
  },

  'POST /auth/logout': (request) => revokeSessions(request, ({ id }) => id === request.token),

  'GET /account': requireAccount,

  'PATCH /account': (request: RouteRequest<Schemas['AccountUpdateRequest']>): Account =>
    Object.assign(requireAccount(request), request.body),

  'PUT /account/password': (request: RouteRequest<Schemas['PasswordRequest']>): Account => {
    const account = requireAccount(request);
    request.state.passwords.set(account.email, request.body.password);
    return Object.assign(account, { hasPassword: true });
  },

  'POST /account/keys': (request: RouteRequest<Schemas['AccountKeyRequest']>): Account => {
    const account = requireAccount(request);
    const { isReset, ...key } = request.body;
    if (findPublicKey(account) && !isReset)
      throw new ApiError('account_key_exists', 'account has a key');

    account.keys = [
      ...account.keys.map((earlierKey) => ({ ...earlierKey, isCurrent: false })),
      { ...key, isCurrent: true },
    ];
    if (isReset) {
      listOwnProjects(request).forEach((caller) => recordAccessEvent(caller, 'key_reset'));
      revokeSessions(request, ({ id }) => id !== request.token);
    }
    return account;
  },

  'DELETE /account': (request) => {
    const account = requireAccount(request);
    const callers = listOwnProjects(request);
    if (callers.some(({ membership }) => membership.role === 'owner'))
      throw new ApiError('owns_projects', 'account owns projects');

    revokeSessions(request, () => true);
    callers.forEach((caller) => deleteMembership(caller, caller.membership, 'left'));
    request.state.passwords.delete(account.email);
    request.state.accounts = request.state.accounts.filter((other) => other !== account);
  },

  'GET /account/sessions': (request): DeviceSession[] =>
    request.state.sessions
      .filter(({ account }) => account === requireAccount(request))
      .map(({ id, deviceName, createdAt }) => ({
        id,
        deviceName,
        createdAt,
        lastUsedAt: createdAt,
        isCurrent: id === request.token,
      })),

  'DELETE /account/sessions/{sessionId}': (request) =>
    revokeSessions(request, ({ id }) => id === request.ids[0]),
};
