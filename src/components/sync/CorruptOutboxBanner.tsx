import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/shared/Banner';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAction } from '@/hooks/useAction';

export function CorruptOutboxBanner(): ReactNode {
  const { outbox } = useOpenProject();
  const wasCorrupt = useStore(outbox.wasCorrupt);
  const acknowledgement = useAction(() => outbox.acknowledgeCorruption());
  if (!wasCorrupt) return null;

  return (
    <Banner
      tone="danger"
      title="This phone’s storage was damaged."
      message="Some unsynced work may be missing. Check what you recorded lately."
      action={{ label: 'Got it', onPress: acknowledgement.run }}
    />
  );
}
