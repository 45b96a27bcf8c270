import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { KeyText } from '@/components/account/KeyText';
import { useUser } from '@/contexts/UserSessionContext';
import { getKeyFingerprint } from '@/services/crypto/accountKey';

export function KeyFingerprint({
  label,
  publicKey,
}: {
  label: string;
  publicKey: string;
}): ReactNode {
  return <KeyText label={label} groups={getKeyFingerprint(publicKey).split(' ')} />;
}

/** Uses the key on this device, never the server's copy, so a substituted key shows as a mismatch. */
export function OwnKeyFingerprint(): ReactNode {
  const key = useStore(useUser().account.currentKey);

  return key && <KeyFingerprint label="Your safety number" publicKey={key.publicKey} />;
}
