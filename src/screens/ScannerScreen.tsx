import type { ReactNode } from 'react';

import { Screen } from '@/components/shared/Screen';

export function ScannerScreen(): ReactNode {
  return <Screen title="Scan a tag">{null}</Screen>;
}
