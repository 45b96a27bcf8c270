/** The approved keys are encrypted under the newest data key, so the server cannot add to them. */
import type { Keyring } from '@/services/crypto/Keyring';
import { decryptJson, encryptJson } from '@/services/crypto/primitives';
import type { MemberKey, Schemas } from '@/types/api';

export function encryptApprovedKeys(keyring: Keyring, approvedKeys: MemberKey[]): Promise<string> {
  const context = ['approved-keys', keyring.projectId, keyring.version];
  return encryptJson(keyring.getKey(keyring.version), approvedKeys, context);
}

/** Uses the keyring's own version, so a list replayed from before a rotation fails to decrypt. */
export async function decryptApprovedKeys(
  keyring: Keyring,
  state: Schemas['ProjectKeysResponse'],
): Promise<MemberKey[]> {
  const context = ['approved-keys', keyring.projectId, keyring.version];
  return (await decryptJson(
    keyring.getKey(keyring.version),
    state.approvedKeys,
    context,
  )) as MemberKey[];
}

export function isSameMemberKey(left: MemberKey, right: MemberKey): boolean {
  return left.userId === right.userId && left.publicKey === right.publicKey;
}
