import type { ReactNode } from 'react';

import { Screen } from '@/components/shared/Screen';

export function ChartsScreen(): ReactNode {
  return <Screen title="Charts">{null}</Screen>;
}
