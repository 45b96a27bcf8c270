import { ApiError, NetworkError } from '@/api/errors';
import type { ErrorCode } from '@/types/api';
import { StorageError, UserError } from '@/utils/errors';

const UNEXPECTED_MESSAGE = 'Something went wrong. Nothing was lost, so please try again.';

const MESSAGE_BY_CODE: Record<ErrorCode, string> = {
  invalid_request: 'The server could not accept that. Check what you entered and try again.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_credentials: 'That email and password do not match.',
  unauthenticated: 'You have been signed out. Sign in again to carry on.',
  forbidden: 'Your role in this project does not allow that.',
  project_not_found: 'You no longer have access to this project.',
  not_found: 'That is no longer available.',
  project_exists: 'This project has already been created.',
  already_member: 'That email is already a member or has been invited.',
  member_limit_reached: 'A project can have up to 500 members.',
  owns_projects: 'Transfer or delete the projects you own first.',
  account_key_exists: 'Your account was set up on another phone. Use your recovery key.',
  key_revision_conflict: 'The team changed at the same moment. Please try again.',
  key_version_mismatch: 'Waiting for an Owner or Admin to come online and renew the project key.',
  request_too_large: 'That is too large to send.',
  rate_limited: 'Too many attempts. Please try again in an hour.',
  mail_unavailable: 'We cannot send email right now. Please try again later.',
  media_unavailable: 'Photo storage is not available right now.',
  database_unavailable: 'The server is not available right now. Please try again shortly.',
};

/** Returns a sentence for the user. It never contains a code, an id or the technical message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  // A proxy or a newer server can send a code that this build does not know.
  if (error instanceof ApiError && error.code in MESSAGE_BY_CODE)
    return MESSAGE_BY_CODE[error.code];
  if (error instanceof NetworkError)
    return 'Cannot reach the server. Check your connection and try again.';
  if (error instanceof StorageError)
    return 'Could not save on this phone. Free up some space and try again.';
  return UNEXPECTED_MESSAGE;
}
