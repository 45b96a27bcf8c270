import type { CameraViewProps, MediaAdapters } from '@/types/mediaAdapters';
import type { FakeDevice } from '@dev/fakes/device';
import { FAKE_IMAGE } from '@dev/fakes/media/fakeImage';
import { useFakeCamera } from '@dev/fakes/media/useFakeCamera';

export function createFakeMediaAdapters(device: FakeDevice): MediaAdapters {
  function FakeCameraView(props: CameraViewProps): null {
    useFakeCamera(device, props, () => FAKE_IMAGE);
    return null;
  }

  return {
    CameraView: FakeCameraView,
    pickImages: async () => [FAKE_IMAGE, FAKE_IMAGE],
    getCameraPermission: async () => device.getState().cameraPermission,

    async requestCameraPermission() {
      device.setState(({ permissionAnswer }) => ({ cameraPermission: permissionAnswer }));
      return device.getState().cameraPermission;
    },
  };
}
