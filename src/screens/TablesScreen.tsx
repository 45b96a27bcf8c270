import type { ReactNode } from 'react';

import { Screen } from '@/components/shared/Screen';

export function TablesScreen(): ReactNode {
  return <Screen title="Tables">{null}</Screen>;
}
