import type { ReactNode } from 'react';

import { Screen } from '@/components/shared/Screen';

export function UnlockScreen(): ReactNode {
  return <Screen title="Unlock this phone">{null}</Screen>;
}
