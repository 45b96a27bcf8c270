import type { ReactNode } from 'react';

import { ListSkeleton } from '@/components/shared/ListSkeleton';
import { Screen } from '@/components/shared/Screen';
import { useProjectName } from '@/hooks/useProjectSummary';

export function OpeningProjectScreen(): ReactNode {
  return (
    <Screen title={useProjectName()} subtitle="Opening…">
      <ListSkeleton rowCount={6} />
    </Screen>
  );
}
