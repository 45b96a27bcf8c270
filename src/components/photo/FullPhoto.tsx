import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { MediaMessage } from '@/components/camera/MediaMessage';
import { IMAGE_PROBLEMS } from '@/components/photo/imageProblems';
import { ZoomableImage } from '@/components/photo/ZoomableImage';
import { usePhotoImage } from '@/hooks/usePhotoImage';
import type { PhotoDraft } from '@/services/photos/PhotoFiles';

interface FullPhotoProps extends Omit<ComponentProps<typeof ZoomableImage>, 'uri' | 'imageSize'> {
  photo: PhotoDraft;
}

/** A zoomable photo of the size of `viewport`, or the reason why its image is unavailable. */
export function FullPhoto({ photo, viewport, ...zoomProps }: FullPhotoProps): ReactNode {
  const { uri, problem, reloadImage } = usePhotoImage(photo);
  const imageSize = { width: photo.width, height: photo.height };

  return (
    <View style={viewport}>
      {uri ? (
        <ZoomableImage uri={uri} imageSize={imageSize} viewport={viewport} {...zoomProps} />
      ) : null}
      {problem && (
        <MediaMessage
          {...IMAGE_PROBLEMS[problem]}
          action={problem === 'failed' ? { label: 'Try again', onPress: reloadImage } : undefined}
        />
      )}
      {!uri && !problem && (
        <MediaMessage
          icon="image"
          tone="neutral"
          title="Loading photo"
          message="It stays on this phone for offline viewing."
        />
      )}
    </View>
  );
}
