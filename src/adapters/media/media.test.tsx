import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Camera, CameraView, PermissionStatus } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { createMediaAdapters } from '@/adapters/media';
import { importImage } from '@/adapters/media/importImage';
import type { ScreenSize } from '@/types/geo';
import type { CameraHandle, CameraViewProps } from '@/types/mediaAdapters';

jest.mock('expo-image-picker');

const ENCODED_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const VIEW_SIZE = { width: 390, height: 500 };

const adapters = createMediaAdapters();

function createFile(directory = Paths.cache, bytes = Uint8Array.of(1)) {
  const file = new File(directory, `${crypto.randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

function mockManipulator(size: ScreenSize = { width: 800, height: 600 }) {
  const outputFile = createFile(Paths.cache, ENCODED_BYTES);
  const bitmap = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ ...size, uri: outputFile.uri })),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => bitmap };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context as never);
  return { context, bitmap, outputFile };
}

function renderCamera(props: Partial<CameraViewProps>) {
  render(<adapters.CameraView isTorchOn={false} onReady={noop} onError={noop} {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: VIEW_SIZE } });
}

describe('importImage', () => {
  it.each([
    [{ width: 4000, height: 3000 }, { width: 2048 }],
    [{ width: 3000, height: 4000 }, { height: 2048 }],
  ])('resizes %j to %j', async (size, expectedSize) => {
    const { context } = mockManipulator(size);

    await importImage(createFile().uri);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('encodes a small image again without enlarging it', async () => {
    const { context } = mockManipulator({ width: 800, height: 600 });

    const { bytes } = await importImage(createFile().uri);

    expect(context.resize).not.toHaveBeenCalled();
    expect(bytes).toEqual(ENCODED_BYTES);
  });

  it('deletes its temporary input and output', async () => {
    const { outputFile } = mockManipulator();
    const inputFile = createFile();

    await importImage(inputFile.uri);

    expect([inputFile.exists, outputFile.exists]).toEqual([false, false]);
  });

  it('keeps an input outside the cache directory', async () => {
    mockManipulator();
    const inputFile = createFile(Paths.document);

    await importImage(inputFile.uri);

    expect(inputFile.exists).toBe(true);
  });

  it('releases the bitmap if encoding fails', async () => {
    const { bitmap } = mockManipulator();
    bitmap.saveAsync.mockRejectedValue(new Error('The disk is full'));

    await expect(importImage(createFile().uri)).rejects.toThrow();

    expect(bitmap.release).toHaveBeenCalled();
  });
});

describe('pickImages', () => {
  it('converts the selected image', async () => {
    mockManipulator();
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: createFile().uri, width: 800, height: 600 }],
    });

    expect(await adapters.pickImages()).toMatchObject([{ bytes: ENCODED_BYTES }]);
  });

  it('returns nothing if the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await adapters.pickImages()).toEqual([]);
  });
});

describe('camera', () => {
  it('reports "don\'t ask again" as blocked', async () => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({
      granted: false,
      canAskAgain: false,
      status: PermissionStatus.DENIED,
      expires: 'never',
    });

    expect(await adapters.requestCameraPermission()).toBe('blocked');
  });

  it('enables data matrix, QR and the common barcodes', () => {
    renderCamera({ onCodeDetected: noop });

    expect(screen.root.props.barcodeScannerSettings.barcodeTypes).toEqual(
      expect.arrayContaining(['datamatrix', 'qr', 'code128', 'code39', 'ean13', 'upc_a']),
    );
  });

  it('turns the decoder off without onCodeDetected', () => {
    renderCamera({});

    expect(screen.root).toHaveProp('barcodeScannerEnabled', false);
  });

  it.each([
    [[{ x: 10, y: 20 }], [{ x: 10, y: 20 }]],
    [undefined, []],
  ])('reports cornerPoints %j as corners %j', (cornerPoints, corners) => {
    const onCodeDetected = jest.fn();
    renderCamera({ onCodeDetected });

    fireEvent(screen.root, 'barcodeScanned', {
      nativeEvent: { type: 'code39', data: 'T-014', cornerPoints },
    });

    expect(onCodeDetected).toHaveBeenCalledWith({ text: 'T-014', corners, viewSize: VIEW_SIZE });
  });

  it('converts a captured photo', async () => {
    mockManipulator();
    const picture = { uri: createFile().uri, width: 800, height: 600, format: 'jpg' } as const;
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
    const ref = createRef<CameraHandle>();
    renderCamera({ ref });

    expect(await ref.current?.capturePhoto()).toMatchObject({ bytes: ENCODED_BYTES });
  });
});
