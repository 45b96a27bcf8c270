import { useCallback, useEffect, useRef, useState } from 'react';

import { toStyleUrl } from '@/adapters/map/styleUrls';
import { getStyleId } from '@/services/map/baseLayers';
import { buildPlainStyle } from '@/services/map/baseStyles';
import type { MapViewProps } from '@/types/mapAdapters';

const OFFLINE_STYLE_TIMEOUT_MS = 3_000;
const ONLINE_STYLE_TIMEOUT_MS = 15_000;
/** Long, because the markers are absent during each attempt. */
const RETRY_DELAY_MS = 180_000;

interface StyleProps {
  styleURL?: string;
  styleJSON?: string;
  onDidFinishLoadingStyle: () => void;
}

/**
 * Returns the map view's style props. Mapbox adds no layer until its style has loaded, so a style
 * that is neither stored nor reachable is replaced by the plain background.
 */
export function useMapboxStyle({ baseLayer, colorScheme, isOnline }: MapViewProps): StyleProps {
  const requestedUrl = baseLayer && toStyleUrl(getStyleId(baseLayer, colorScheme));
  const [failure, setFailure] = useState<{ url: string; isOnline: boolean } | null>(null);
  if (failure && (failure.url !== requestedUrl || failure.isOnline !== isOnline)) setFailure(null);

  const styleURL = failure ? null : requestedUrl;
  const loadedUrl = useRef<string | null>(null);
  const onDidFinishLoadingStyle = useCallback(() => {
    loadedUrl.current = styleURL;
  }, [styleURL]);

  useEffect(() => {
    if (!styleURL) return;

    const timeoutMs = isOnline ? ONLINE_STYLE_TIMEOUT_MS : OFFLINE_STYLE_TIMEOUT_MS;
    const timer = setTimeout(() => {
      if (loadedUrl.current !== styleURL) setFailure({ url: styleURL, isOnline });
    }, timeoutMs);
    return () => clearTimeout(timer);
  }, [isOnline, styleURL]);

  useEffect(() => {
    if (!failure?.isOnline) return;

    const timer = setTimeout(() => setFailure(null), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failure]);

  return styleURL
    ? { styleURL, onDidFinishLoadingStyle }
    : { styleJSON: JSON.stringify(buildPlainStyle(colorScheme)), onDidFinishLoadingStyle };
}
