import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { IconName } from '@/components/shared/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { PermissionStatus } from '@/types/coreAdapters';

export type CameraProblem = Exclude<PermissionStatus, 'granted'> | 'failed';

export interface CameraState {
  /** False while the screen is covered or the app is in the background, to release the camera. */
  isActive: boolean;
  problem: CameraProblem | null;
  isTorchOn: boolean;
  torchButton: { icon: IconName; label: string; onPress: () => void };
  /** Requests the permission, opens the system settings or restarts the camera, by `problem`. */
  resolveProblem: () => void;
  reportFailure: () => void;
}

/** The permission, torch and life cycle of one `CameraPreview`. */
export function useCamera(): CameraState {
  const { adapters, connectivity } = useServices();
  const isForeground = useStore(connectivity, (state) => state.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The permission can change in the system settings, or on another screen.
  useEffect(() => {
    if (isVisible) adapters.getCameraPermission().then(setPermission, () => setHasFailed(true));
  }, [adapters, isVisible]);

  const resolveProblem = useAction(async () => {
    setHasFailed(false);
    if (permission === 'blocked') await adapters.openSystemSettings();
    else setPermission(await adapters.requestCameraPermission());
  });

  const permissionProblem = permission === 'granted' ? null : permission;
  return {
    isActive: isVisible && permission === 'granted' && !hasFailed,
    problem: hasFailed ? 'failed' : permissionProblem,
    isTorchOn,
    torchButton: {
      icon: isTorchOn ? 'flashlight-off' : 'flashlight-on',
      label: isTorchOn ? 'Turn torch off' : 'Turn torch on',
      onPress: () => setIsTorchOn(!isTorchOn),
    },
    resolveProblem: resolveProblem.run,
    reportFailure: () => setHasFailed(true),
  };
}
