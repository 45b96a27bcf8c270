import type { ReactNode } from 'react';

import { Screen } from '@/components/shared/Screen';

export function SyncScreen(): ReactNode {
  return <Screen title="Sync">{null}</Screen>;
}
