import type { ReactNode } from 'react';

import { Screen } from '@/components/shared/Screen';

export function ProjectSettingsScreen(): ReactNode {
  return <Screen title="Project Settings">{null}</Screen>;
}
