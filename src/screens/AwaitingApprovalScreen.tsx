import type { ReactNode } from 'react';

import { Screen } from '@/components/shared/Screen';

export function AwaitingApprovalScreen(): ReactNode {
  return <Screen title="Waiting for approval">{null}</Screen>;
}
