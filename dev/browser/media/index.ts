import { memoize, once } from 'es-toolkit';
import { createElement, type ReactNode } from 'react';

import type { CameraViewProps, JpegImage, MediaAdapters } from '@/types/mediaAdapters';
import { fromBase64 } from '@/utils/bytes';
import { CameraScene } from '@dev/browser/media/CameraScene';
import { drawScene, SCENE_SIZE } from '@dev/browser/media/drawScene';
import type { FakeDevice } from '@dev/fakes/device';
import { createFakeMediaAdapters } from '@dev/fakes/media';
import { useFakeCamera } from '@dev/fakes/media/useFakeCamera';

export function createBrowserMediaAdapters(device: FakeDevice): MediaAdapters {
  const getScanSceneUri = once(() => drawScene('foliage', 7));
  const getPhotoUri = memoize((index: number) =>
    drawScene(index % 2 === 0 ? 'trap' : 'fruit', index + 1),
  );
  let nextPhotoIndex = 0;

  function createImage(): JpegImage {
    const [, base64 = ''] = getPhotoUri(nextPhotoIndex).split(',');
    nextPhotoIndex += 1;
    return { ...SCENE_SIZE, bytes: fromBase64(base64) };
  }

  function BrowserCameraView(props: CameraViewProps): ReactNode {
    useFakeCamera(device, props, createImage);

    const isScanning = props.onCodeDetected !== undefined;
    const sceneUri = isScanning ? getScanSceneUri() : getPhotoUri(nextPhotoIndex);
    return createElement(CameraScene, { device, sceneUri, isScanning, isTorchOn: props.isTorchOn });
  }

  return {
    ...createFakeMediaAdapters(device),
    CameraView: BrowserCameraView,
    pickImages: async () => [createImage(), createImage()],
  };
}
