import { compact } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IMAGE_PROBLEMS } from '@/components/photo/imageProblems';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { usePhotoImage } from '@/hooks/usePhotoImage';
import { usePhotoUpload } from '@/hooks/usePhotoUpload';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';
import { TONE_TOKENS } from '@/theme/colors';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';

export const THUMBNAIL_STYLE = {
  width: 84,
  height: 84,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 2,
  borderRadius: RADIUS.control,
  overflow: 'hidden',
} as const;

interface PhotoThumbnailProps {
  photo: PhotoDraft;
  index: number;
  onPress: () => void;
}

export function PhotoThumbnail({ photo, index, onPress }: PhotoThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const { uri, problem } = usePhotoImage(photo);
  const upload = usePhotoUpload(photo.id);
  const placeholder = problem && IMAGE_PROBLEMS[problem];
  const isLoading = !uri && !problem;

  return (
    <Touchable
      aria-label={compact([`Photo ${index + 1}`, upload?.label, placeholder?.title]).join(', ')}
      aria-busy={isLoading}
      onPress={onPress}
      style={[THUMBNAIL_STYLE, { backgroundColor: colors.surfaceMuted }]}
    >
      {/* A disk cache would keep a copy of the image after access to it ends. */}
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {placeholder && (
        <>
          <Icon name={placeholder.icon} color="textMuted" />
          <AppText
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {placeholder.caption}
          </AppText>
        </>
      )}
      {upload && (
        <View
          style={[styles.badge, { backgroundColor: colors[TONE_TOKENS[upload.tone].background] }]}
        >
          <Icon name={upload.icon} size={16} color={TONE_TOKENS[upload.tone].foreground} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
