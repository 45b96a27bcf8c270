import type { components } from '@/api/schema';

export type Schemas = components['schemas'];

export type Account = Schemas['AccountResponse'];
export type AccessEvent = Schemas['AccessEventResponse'];
export type DeviceSession = Schemas['DeviceSessionResponse'];
export type Envelope = Schemas['Envelope'];
export type ErrorCode = Schemas['ErrorCode'];
export type Member = Schemas['MemberResponse'];
export type MemberAccess = Schemas['MemberAccess'];
export type MemberKey = Schemas['MemberKey'];
export type Membership = Schemas['OwnMembershipResponse'];
export type ReceivedInvite = Schemas['ReceivedInviteResponse'];
export type Role = Schemas['Role'];
export type WriteOperation = Schemas['WriteOperation'];
export type WriteRequest = Schemas['WriteRequest'];
export type WriteResult = Schemas['WriteResult'];
