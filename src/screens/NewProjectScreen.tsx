import type { ReactNode } from 'react';

import { Screen } from '@/components/shared/Screen';

export function NewProjectScreen(): ReactNode {
  return <Screen title="New Project">{null}</Screen>;
}
