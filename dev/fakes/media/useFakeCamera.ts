import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { CameraViewProps, JpegImage } from '@/types/mediaAdapters';
import {
  recordSystemCall,
  watchDeviceState,
  type FakeDevice,
  type FakeDeviceState,
} from '@dev/fakes/device';

const VIEW_SIZE = { width: 400, height: 400 };
const VIEW_CENTER = { x: 200, y: 200 };
const VIEW_CORNER = { x: 20, y: 20 };

/** Reports `visibleTag` on mount and on each change, and records camera and torch use. */
export function useFakeCamera(
  device: FakeDevice,
  { ref, isTorchOn, onCodeDetected, onReady }: CameraViewProps,
  createImage: () => JpegImage,
): void {
  const reportReady = useEffectEvent(onReady);
  const reportTag = useEffectEvent((tag: FakeDeviceState['visibleTag']) => {
    if (!tag) return;

    const corners = [tag.isInsideFrame ? VIEW_CENTER : VIEW_CORNER];
    onCodeDetected?.({ text: tag.text, corners, viewSize: VIEW_SIZE });
  });

  useImperativeHandle(ref, () => ({ capturePhoto: async () => createImage() }));

  useEffect(() => {
    recordSystemCall(device, 'camera:start');
    reportReady();
    const unsubscribe = watchDeviceState(
      device,
      (state) => state.visibleTag,
      (tag) => reportTag(tag),
    );

    return () => {
      unsubscribe();
      recordSystemCall(device, 'camera:stop');
    };
  }, [device]);

  useEffect(() => {
    if (!isTorchOn) return;

    recordSystemCall(device, 'torch:on');
    return () => recordSystemCall(device, 'torch:off');
  }, [device, isTorchOn]);
}
