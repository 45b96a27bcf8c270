/** What an Owner or Admin does with a keyring. Each update fails if another one came first. */
import { intersectionWith, uniqWith } from 'es-toolkit';

import { ApiError } from '@/api/errors';
import type { UserContext } from '@/services/auth/userContext';
import { createGrant } from '@/services/crypto/grants';
import { Keyring } from '@/services/crypto/Keyring';
import {
  decryptApprovedKeys,
  encryptApprovedKeys,
  isSameMemberKey,
} from '@/services/keys/approvedKeys';
import type { MemberKey, Schemas } from '@/types/api';

interface KeyUpdate {
  keyring: Keyring;
  expectedRevision: number;
  approvedKeys: MemberKey[];
  recipients: MemberKey[];
}

/** `memberKey` must be the key whose fingerprint the user saw, not a newer one from the server. */
export async function approveMemberKey(
  context: UserContext,
  keyring: Keyring,
  memberKey: MemberKey,
): Promise<void> {
  const state = await fetchKeyState(context, keyring);
  const approvedKeys = uniqWith(
    [...(await decryptApprovedKeys(keyring, state)), memberKey],
    isSameMemberKey,
  );
  await sendKeyUpdate(context, {
    keyring,
    expectedRevision: state.revision,
    approvedKeys,
    recipients: [memberKey],
  });
}

/** Appends a data key and grants it to the approved keys of the members who remain. */
export async function rotateKeyring(context: UserContext, keyring: Keyring): Promise<void> {
  const state = await fetchKeyState(context, keyring);
  if (!state.isRotationRequired) return;

  const remainingKeys = intersectionWith(
    await decryptApprovedKeys(keyring, state),
    state.memberKeys,
    isSameMemberKey,
  );
  const approvedKeys = uniqWith([...remainingKeys, context.getOwnMemberKey()], isSameMemberKey);
  await sendKeyUpdate(context, {
    keyring: await Keyring.generate(context.adapters.cipher, keyring),
    expectedRevision: state.revision,
    approvedKeys,
    recipients: approvedKeys,
  });
}

/**
 * Uploads a keyring whose newest keys the server lost in a restore. The restored approvals may
 * include a member who was removed since, so everyone else needs approval again.
 */
export async function restoreKeyring(context: UserContext, keyring: Keyring): Promise<void> {
  const state = await context.api.getProjectKeys(keyring.projectId);
  if (state.keyVersion >= keyring.version) return;

  const ownKeys = [context.getOwnMemberKey()];
  await sendKeyUpdate(context, {
    keyring,
    expectedRevision: state.revision,
    approvedKeys: ownKeys,
    recipients: ownKeys,
  });
}

async function fetchKeyState(
  { api }: UserContext,
  keyring: Keyring,
): Promise<Schemas['ProjectKeysResponse']> {
  const state = await api.getProjectKeys(keyring.projectId);
  if (state.keyVersion !== keyring.version) {
    throw new ApiError(
      'key_revision_conflict',
      `keyVersion is ${state.keyVersion}; expected ${keyring.version}`,
    );
  }
  return state;
}

async function sendKeyUpdate({ adapters, api }: UserContext, update: KeyUpdate): Promise<void> {
  const { keyring, expectedRevision, approvedKeys, recipients } = update;
  await api.updateProjectKeys(keyring.projectId, {
    expectedRevision,
    keyVersion: keyring.version,
    approvedKeys: await encryptApprovedKeys(keyring, approvedKeys),
    grants: await Promise.all(
      recipients.map((recipient) => createGrant(adapters.cipher, keyring, recipient)),
    ),
  });
}
