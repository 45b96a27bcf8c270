import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { importImage } from '@/adapters/media/importImage';
import type { ScreenSize } from '@/types/geo';
import type { CameraViewProps } from '@/types/mediaAdapters';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'datamatrix',
    'qr',
    'aztec',
    'pdf417',
    'code128',
    'code39',
    'code93',
    'codabar',
    'ean13',
    'ean8',
    'itf14',
    'upc_a',
    'upc_e',
  ],
};

export function ExpoCameraView({
  ref,
  isTorchOn,
  onCodeDetected,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const viewSize = useRef<ScreenSize | null>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return importImage(picture.uri);
    },
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    viewSize.current = { width: layout.width, height: layout.height };
  }

  // Despite its type, cornerPoints is missing on iOS for Code 39, Codabar and PDF417.
  function handleBarcodeScanned({ data, cornerPoints = [] }: BarcodeScanningResult): void {
    if (!viewSize.current) return;
    onCodeDetected?.({ text: data, corners: cornerPoints, viewSize: viewSize.current });
  }

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onCodeDetected && handleBarcodeScanned}
      onCameraReady={onReady}
      onMountError={onError}
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}
    />
  );
}
