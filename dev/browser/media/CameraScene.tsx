import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PrintedTag } from '@dev/browser/media/PrintedTag';
import type { FakeDevice } from '@dev/fakes/device';

interface CameraSceneProps {
  device: FakeDevice;
  sceneUri: string;
  isScanning: boolean;
  isTorchOn: boolean;
}

export function CameraScene({
  device,
  sceneUri,
  isScanning,
  isTorchOn,
}: CameraSceneProps): ReactNode {
  const tag = useStore(device, (state) => state.visibleTag);

  return (
    <div
      aria-hidden
      style={{
        position: 'absolute',
        inset: 0,
        background: `center / cover url(${sceneUri})`,
        filter: isTorchOn ? 'brightness(1.4)' : undefined,
      }}
    >
      {isScanning && tag?.text ? <PrintedTag {...tag} /> : null}
    </div>
  );
}
