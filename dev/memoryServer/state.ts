import type { AccessEvent, Account, Envelope, Schemas } from '@/types/api';
import type { SocketOptions } from '@/types/coreAdapters';
import type { MailMessage } from '@dev/testing/mailbox';

type AccessRequest = Schemas['MemberAccessRequest'];

export interface StoredMembership extends AccessRequest {
  id: string;
  email: string;
  /** Null until the invite is accepted. */
  account: Account | null;
  accessVersion: string;
  inviterName: string;
  addedAt: string;
}

export interface StoredRecord {
  envelope: Envelope;
  codeHash: string | null;
  changeSeq: number;
  /** Every version, the current one included. */
  revisions: Schemas['RevisionResponse'][];
}

export interface StoredProject {
  id: string;
  changeSeq: number;
  keyState: Pick<Schemas['ProjectKeysResponse'], 'keyVersion' | 'revision' | 'approvedKeys'>;
  grants: (Schemas['GrantRequest'] & { keyVersion: number })[];
  memberships: StoredMembership[];
  formerAccounts: Account[];
  records: Map<string, StoredRecord>;
  events: AccessEvent[];
}

export interface StoredSession {
  /** Also serves as the token. */
  id: string;
  account: Account;
  deviceName: string;
  createdAt: string;
}

export interface ServerState {
  serverEpoch: string;
  accounts: Account[];
  /** Keyed by email. */
  passwords: Map<string, string>;
  /** Keyed by email. */
  signInCodes: Map<string, string>;
  sessions: StoredSession[];
  projects: Map<string, StoredProject>;
  photoFiles: Map<string, Uint8Array>;
  mailbox: MailMessage[];
  sockets: Set<SocketOptions>;
}

export interface RouteRequest<Body = never> {
  state: ServerState;
  token: string;
  /** The path's parameters, in order. */
  ids: string[];
  query: URLSearchParams;
  body: Body;
}

/** Keyed by method and OpenAPI path, such as `GET /projects/{projectId}/changes`. */
export type Routes = Record<string, (request: RouteRequest) => unknown>;

export function createServerState(): ServerState {
  return {
    serverEpoch: crypto.randomUUID(),
    accounts: [],
    passwords: new Map(),
    signInCodes: new Map(),
    sessions: [],
    projects: new Map(),
    photoFiles: new Map(),
    mailbox: [],
    sockets: new Set(),
  };
}
