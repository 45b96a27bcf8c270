import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from '@/types/coreAdapters';
import type { ScreenPoint, ScreenSize } from '@/types/geo';

/** An upright, resized JPEG without the EXIF data of its source. */
export interface JpegImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface DetectedCode {
  text: string;
  /** In the coordinates of the camera view. Empty if the decoder reports no position. */
  corners: readonly ScreenPoint[];
  viewSize: ScreenSize;
}

export interface CameraHandle {
  /** Call only after `onReady`. */
  capturePhoto(): Promise<JpegImage>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Called for each video frame that contains a code. Omit it to turn the decoder off. */
  onCodeDetected?: (code: DetectedCode) => void;
  onReady: () => void;
  onError: () => void;
}

export interface MediaAdapters {
  /** Fills its parent, and holds the camera for as long as it is mounted. */
  CameraView: ComponentType<CameraViewProps>;
  getCameraPermission(): Promise<PermissionStatus>;
  requestCameraPermission(): Promise<PermissionStatus>;
  /** Opens the system's photo picker. Resolves to an empty list if the user cancels. */
  pickImages(): Promise<JpegImage[]>;
}
