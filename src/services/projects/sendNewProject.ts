import type { UserContext } from '@/services/auth/userContext';
import { encryptRecord } from '@/services/crypto/envelopes';
import { createGrant } from '@/services/crypto/grants';
import { Keyring } from '@/services/crypto/Keyring';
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

/** Creates the project, its keyring grant and its first records in one request. Returns its id. */
export async function sendNewProject(
  context: UserContext,
  { fields, ...settings }: NewProject,
): Promise<string> {
  const {
    adapters: { cipher },
    api,
    userId,
  } = context;
  const keyring = await Keyring.generate(cipher);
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
  return keyring.projectId;
}
