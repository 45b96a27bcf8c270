import { useCallback, useEffect, useRef, useState } from 'react';

import { toStyleUrl } from '@/adapters/map/styleUrls';
import { getStyleId } from '@/services/map/baseLayers';
import { DARK_COLORS, LIGHT_COLORS, type ColorScheme } from '@/theme/colors';
import type { MapViewProps } from '@/types/mapAdapters';

const OFFLINE_STYLE_TIMEOUT_MS = 3_000;

interface StyleProps {
  styleURL?: string;
  styleJSON?: string;
  onDidFinishLoadingStyle: () => void;
}

/**
 * Returns the map view's style props. Mapbox adds no layer until its style has loaded, so offline
 * a style that is neither cached nor downloaded is replaced by the plain background.
 */
export function useMapboxStyle({ baseLayer, colorScheme, isOnline }: MapViewProps): StyleProps {
  const requestedUrl = baseLayer && toStyleUrl(getStyleId(baseLayer, colorScheme));
  const [unavailableUrl, setUnavailableUrl] = useState<string | null>(null);
  if (unavailableUrl && (isOnline || unavailableUrl !== requestedUrl)) setUnavailableUrl(null);

  const styleURL = requestedUrl === unavailableUrl ? null : requestedUrl;
  const loadedUrl = useRef<string | null>(null);
  const onDidFinishLoadingStyle = useCallback(() => {
    loadedUrl.current = styleURL;
  }, [styleURL]);

  useEffect(() => {
    if (isOnline || !styleURL) return;

    const timer = setTimeout(() => {
      if (loadedUrl.current !== styleURL) setUnavailableUrl(styleURL);
    }, OFFLINE_STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOnline, styleURL]);

  return styleURL
    ? { styleURL, onDidFinishLoadingStyle }
    : { styleJSON: buildPlainStyle(colorScheme), onDidFinishLoadingStyle };
}

function buildPlainStyle(colorScheme: ColorScheme): string {
  const { surfaceMuted } = colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [{ id: 'background', type: 'background', paint: { 'background-color': surfaceMuted } }],
  });
}
