import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';

import monochrome from '@/assets/images/base-layer-monochrome.jpg';
import satellite from '@/assets/images/base-layer-satellite.jpg';
import street from '@/assets/images/base-layer-street.jpg';
import terrain from '@/assets/images/base-layer-terrain.jpg';
import { RADIUS } from '@/theme/metrics';
import type { BaseLayer } from '@/types/mapAdapters';

const THUMBNAILS = { satellite, street, terrain, monochrome };

interface BaseLayerThumbnailProps {
  baseLayer: BaseLayer;
  style: ImageStyle;
}

export function BaseLayerThumbnail({ baseLayer, style }: BaseLayerThumbnailProps): ReactNode {
  return (
    <Image
      source={THUMBNAILS[baseLayer]}
      accessibilityLabel=""
      style={[{ borderRadius: RADIUS.control }, style]}
    />
  );
}
