import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { ExpoCameraView } from '@/adapters/media/ExpoCameraView';
import { importImage } from '@/adapters/media/importImage';
import { toPermissionStatus } from '@/adapters/permissionStatus';
import type { JpegImage, MediaAdapters } from '@/types/mediaAdapters';

const MAX_SELECTION_COUNT = 10;

export function createMediaAdapters(): MediaAdapters {
  return {
    CameraView: ExpoCameraView,
    getCameraPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
    requestCameraPermission: async () =>
      toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
    pickImages,
  };
}

/** The system's picker runs outside the app, so it needs no library permission. */
async function pickImages(): Promise<JpegImage[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: MAX_SELECTION_COUNT,
  });

  // Sequential, because one decoded 48-megapixel bitmap takes about 200 MB.
  const images: JpegImage[] = [];
  for (const { uri } of assets ?? []) images.push(await importImage(uri));
  return images;
}
