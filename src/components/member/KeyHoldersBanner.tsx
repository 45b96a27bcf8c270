import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useUser } from '@/contexts/UserSessionContext';
import type { Member } from '@/types/api';
import { formatCount } from '@/utils/formatNumber';

export function KeyHoldersBanner({ keyHolders }: { keyHolders: readonly Member[] }): ReactNode {
  const { userId } = useUser();
  if (keyHolders.length === 0) return null;

  if (keyHolders.every((holder) => holder.userId === userId)) {
    return (
      <Banner
        tone="info"
        icon="vpn-key"
        message="End-to-end encrypted. Only you hold the key to this project, so keep your recovery key safe."
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon="lock"
      message={`End-to-end encrypted. Only ${formatCount(keyHolders.length, 'person holds', 'people hold')} the key to this project.`}
    />
  );
}
