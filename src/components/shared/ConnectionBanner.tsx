import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Renders nothing while online. `message` says what needs a connection. */
export function ConnectionBanner({ message }: { message: string }): ReactNode {
  if (useIsOnline()) return null;

  return <Banner tone="warning" icon="wifi-off" title="You’re offline." message={message} />;
}
