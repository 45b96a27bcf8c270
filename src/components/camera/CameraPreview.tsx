import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaMessage, type MediaMessageProps } from '@/components/camera/MediaMessage';
import { TextButton } from '@/components/shared/TextButton';
import { useAdapters } from '@/contexts/ServicesContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useAction } from '@/hooks/useAction';
import type { CameraProblem, CameraState } from '@/hooks/useCamera';
import { DARK_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import type { CameraViewProps } from '@/types/mediaAdapters';

const PROMPTS: Record<
  CameraProblem,
  Pick<MediaMessageProps, 'icon' | 'tone' | 'title'> & { label: string }
> = {
  undetermined: {
    icon: 'photo-camera',
    tone: 'info',
    title: 'Use your camera?',
    label: 'Continue',
  },
  denied: {
    icon: 'no-photography',
    tone: 'warning',
    title: 'Camera access is off',
    label: 'Allow camera',
  },
  blocked: {
    icon: 'no-photography',
    tone: 'warning',
    title: 'Camera access is off',
    label: 'Open settings',
  },
  failed: {
    icon: 'error-outline',
    tone: 'danger',
    title: 'The camera did not start',
    label: 'Try again',
  },
};

interface CameraPreviewProps extends Pick<CameraViewProps, 'ref' | 'onCodeDetected' | 'onReady'> {
  camera: CameraState;
  /** Tells the user what the camera is for, before the system prompt and after a refusal. */
  permissionReason: string;
  isRounded?: boolean;
  /** Drawn over the live preview. */
  children?: ReactNode;
}

/** The live camera, or the reason why it is unavailable. It is dark in both themes. */
export function CameraPreview({
  camera,
  permissionReason,
  isRounded,
  children,
  ...viewProps
}: CameraPreviewProps): ReactNode {
  const { CameraView, openSystemSettings } = useAdapters();
  const openSettings = useAction(openSystemSettings);
  const { problem, isActive, isTorchOn, reportFailure, resolveProblem } = camera;

  return (
    <ThemeContext value="dark">
      <View style={[styles.preview, isRounded && styles.rounded]}>
        {isActive && <CameraView {...viewProps} isTorchOn={isTorchOn} onError={reportFailure} />}
        {isActive && children}
        {problem && (
          <MediaMessage
            {...PROMPTS[problem]}
            message={
              problem === 'failed' ? 'Close any other app that is using it.' : permissionReason
            }
            action={{ label: PROMPTS[problem].label, onPress: resolveProblem }}
          >
            {problem === 'denied' && (
              <TextButton label="Open settings" onPress={openSettings.run} />
            )}
          </MediaMessage>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    minHeight: SPACING.lg,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.background,
  },
  rounded: { borderRadius: RADIUS.card },
});
