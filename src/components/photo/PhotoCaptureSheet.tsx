import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CameraPreview } from '@/components/camera/CameraPreview';
import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Sheet } from '@/components/shared/Sheet';
import { Touchable } from '@/components/shared/Touchable';
import { useAdapters } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAction } from '@/hooks/useAction';
import { useCamera } from '@/hooks/useCamera';
import { MAX_CHROME_FONT_SCALE, RADIUS, SIZE } from '@/theme/metrics';
import type { CameraHandle, JpegImage } from '@/types/mediaAdapters';

interface PhotoCaptureSheetProps {
  /** If it rejects, the error is shown and the sheet stays open. */
  onImages: (images: JpegImage[]) => Promise<void>;
  onClose: () => void;
}

/** An in-app camera, because Android can kill an app while the system camera covers it. */
export function PhotoCaptureSheet({ onImages, onClose }: PhotoCaptureSheetProps): ReactNode {
  const { colors } = useTheme();
  const adapters = useAdapters();
  const camera = useCamera();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  if (isReady && !camera.isActive) setIsReady(false);

  const addImages = useAction(async (getImages: () => Promise<JpegImage[]>) => {
    const images = await getImages();
    if (images.length === 0) return;

    await onImages(images);
    onClose();
  });

  async function captureImages(): Promise<JpegImage[]> {
    adapters.playHaptic('tap');
    return cameraRef.current ? [await cameraRef.current.capturePhoto()] : [];
  }

  function handleClose(): void {
    // Otherwise the form could be saved while its photo is still being resized, and lose it.
    if (!addImages.isRunning) onClose();
  }

  return (
    <Sheet title="Add a photo" onClose={handleClose} isScrollable={false}>
      <CameraPreview
        ref={cameraRef}
        camera={camera}
        permissionReason="Quadrat needs the camera to take photos. You can also choose from your library."
        isRounded
        onReady={() => setIsReady(true)}
      />
      <View style={styles.controls}>
        <SideButton
          icon="photo-library"
          caption="Library"
          label="Choose from library"
          onPress={() => addImages.run(adapters.pickImages)}
        />
        <Touchable
          aria-label="Take photo"
          aria-busy={addImages.isRunning}
          disabled={!isReady}
          onPress={() => addImages.run(captureImages)}
          style={[styles.shutterRing, { borderColor: colors.accent }]}
        >
          <View style={[styles.shutter, { backgroundColor: colors.accent }]}>
            {addImages.isRunning ? (
              <ActivityIndicator color={colors.onAccent} aria-hidden />
            ) : (
              <Icon name="photo-camera" size={28} color="onAccent" />
            )}
          </View>
        </Touchable>
        <SideButton {...camera.torchButton} caption="Torch" isDisabled={!isReady} />
      </View>
    </Sheet>
  );
}

interface SideButtonProps {
  icon: IconName;
  caption: string;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

function SideButton({ icon, caption, label, onPress, isDisabled }: SideButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.sideButton}>
      <Icon name={icon} size={26} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  sideButton: {
    flex: 1,
    minHeight: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  shutterRing: { padding: 3, borderWidth: 3, borderRadius: RADIUS.pill },
  shutter: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
