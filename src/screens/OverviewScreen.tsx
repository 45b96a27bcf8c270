import type { ReactNode } from 'react';

import { Screen } from '@/components/shared/Screen';

export function OverviewScreen(): ReactNode {
  return <Screen title="Project">{null}</Screen>;
}
