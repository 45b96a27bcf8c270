import type { UserContext } from '@/services/auth/userContext';
import { encryptRecord } from '@/services/crypto/envelopes';
import { createGrant } from '@/services/crypto/grants';
import type { Keyring } from '@/services/crypto/Keyring';
import { encryptApprovedKeys } from '@/services/keys/approvedKeys';
import { buildOutboxEntries } from '@/services/records/buildOutboxEntries';
import { RecordIndex } from '@/services/records/RecordIndex';
import type { RecordInput, SampleFieldContent } from '@/types/records';

export interface NewProject {
  name: string;
  description: string;
  defaultMarkerColor: string;
  fields: readonly RecordInput<SampleFieldContent>[];
}

/** Creates the project, its keyring grant and its first records in one request. */
export async function sendNewProject(
  context: UserContext,
  keyring: Keyring,
  { fields, ...settings }: NewProject,
): Promise<void> {
  const {
    adapters: { cipher },
    api,
    userId,
  } = context;
  const ownKey = context.getOwnMemberKey();
  const entries = buildOutboxEntries(
    [
      { ...settings, collection: 'project', id: keyring.projectId, createdAt: Date.now() },
      ...fields,
    ],
    { records: new RecordIndex(), cipher, userId },
  );

  await api.createProject({
    id: keyring.projectId,
    approvedKeys: await encryptApprovedKeys(keyring, [ownKey]),
    grant: await createGrant(cipher, keyring, ownKey),
    writes: await Promise.all(entries.map(({ record, op }) => encryptRecord(keyring, record, op))),
  });
}
