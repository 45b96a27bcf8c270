import type { ReactNode } from 'react';

import { ListSkeleton } from '@/components/shared/ListSkeleton';
import { Screen } from '@/components/shared/Screen';
import type { ScreenHeaderProps } from '@/components/shared/ScreenHeader';

/** Shown while a form's draft loads. */
export function FormSkeletonScreen({ header }: { header: ScreenHeaderProps }): ReactNode {
  return (
    <Screen {...header}>
      <ListSkeleton />
    </Screen>
  );
}
