import type { ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import type { BoundaryWalk } from '@/hooks/useBoundaryWalk';

export function WalkActions({ walk }: { walk: BoundaryWalk }): ReactNode {
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={walk.isRecording ? 'pause' : 'play-arrow'}
        label={walk.isRecording ? 'Pause' : 'Resume'}
        onPress={walk.togglePause}
      />
      <Button icon="flag" label="Finish walk" onPress={walk.finishWalk} />
    </ButtonRow>
  );
}
