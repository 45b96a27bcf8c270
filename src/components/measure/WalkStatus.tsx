import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useLocation } from '@/hooks/useLocation';
import { isPoorFix } from '@/services/shapes/boundaryWalk';

interface WalkStatusProps {
  isRecording: boolean;
  hasPassedStart: boolean;
}

export function WalkStatus({ isRecording, hasPassedStart }: WalkStatusProps): ReactNode {
  const { fix } = useLocation();

  if (!isRecording)
    return <Banner tone="neutral" icon="pause" title="Paused." message="You can adjust points." />;
  if (hasPassedStart)
    return (
      <Banner tone="success" icon="flag" title="Back at the start." message="You can finish." />
    );
  if (!fix || isPoorFix(fix)) {
    return (
      <Banner tone="warning" icon="gps-not-fixed" title="Weak GPS." message="Not adding points." />
    );
  }
  return (
    <Banner
      tone="success"
      icon="directions-walk"
      title="Walking."
      message="Adding points as you go."
    />
  );
}
