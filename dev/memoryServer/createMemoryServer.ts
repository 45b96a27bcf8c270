import { attempt } from 'es-toolkit';

import { ApiError } from '@/api/errors';
import type { ErrorCode } from '@/types/api';
import type { Backend } from '@dev/fakes/network';
import { requireMember } from '@dev/memoryServer/access';
import { ACCOUNT_ROUTES } from '@dev/memoryServer/accountRoutes';
import { MEMBER_ROUTES } from '@dev/memoryServer/memberRoutes';
import { PROJECT_ROUTES } from '@dev/memoryServer/projectRoutes';
import { MEMORY_SERVER_URL, RECORD_ROUTES } from '@dev/memoryServer/recordRoutes';
import { createServerState, type ServerState } from '@dev/memoryServer/state';

export const ROUTES = { ...ACCOUNT_ROUTES, ...PROJECT_ROUTES, ...MEMBER_ROUTES, ...RECORD_ROUTES };

export interface MemoryServer extends Backend {
  state: ServerState;
  /** Routes that fail, such as `'POST /photos'` → `'media_unavailable'`. */
  failures: Map<string, ErrorCode>;
}

/** The server's routes without a network or a database. `e2e/contract.spec.ts` compares the two. */
export function createMemoryServer(): MemoryServer {
  const state = createServerState();
  const failures = new Map<string, ErrorCode>();

  function callRoute(method: string, url: string, authorization: unknown, body: unknown): unknown {
    const [path, queryText] = url.slice(MEMORY_SERVER_URL.length).split('?');
    for (const [route, handleRequest] of Object.entries(ROUTES)) {
      const match = new RegExp(`^${route.replace(/\{\w+\}/g, '([^/]+)')}$`).exec(
        `${method.toUpperCase()} ${path}`,
      );
      if (!match) continue;

      const failure = failures.get(route);
      if (failure) throw new ApiError(failure, `failures has ${route}`);
      const token = String(authorization).replace('Bearer ', '');
      return handleRequest({
        state,
        token,
        ids: match.slice(1),
        query: new URLSearchParams(queryText),
        body: body as never,
      });
    }
    throw new ApiError('not_found', `No route matches ${method} ${path}`);
  }

  /** The app reads the status only of a download, so any other error is a 400 with its code. */
  function buildResponse(...request: Parameters<typeof callRoute>): {
    status: number;
    data: unknown;
  } {
    try {
      const result = callRoute(...request);
      if (result === undefined) return { status: 204, data: '' };
      return { status: 200, data: result instanceof Uint8Array ? result : JSON.stringify(result) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return {
        status: error.code === 'not_found' ? 404 : 400,
        data: { code: error.code, message: error.message },
      };
    }
  }

  return {
    state,
    failures,
    apiUrl: MEMORY_SERVER_URL,

    async sendRequest(config) {
      const body: unknown = config.data ? JSON.parse(String(config.data)) : undefined;
      const response = buildResponse(
        config.method ?? 'GET',
        config.url ?? '',
        config.headers.Authorization,
        body,
      );
      return { ...response, statusText: '', headers: {}, config };
    },

    uploadFile: async ({ url, headers, fields, bytes }) =>
      buildResponse('POST', url, headers.Authorization, { ...fields, bytes }).status,

    openSocket(socket) {
      const close = () => state.sockets.delete(socket) && socket.onClose();
      const [error] = attempt(() =>
        requireMember({ state, token: socket.token, ids: socket.url.split('/').slice(-2) }),
      );
      state.sockets.add(socket);
      void Promise.resolve().then(error ? close : socket.onOpen);
      return { close };
    },
  };
}
