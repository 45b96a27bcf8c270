import type { Map as MapLibreMap } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import type { MapViewProps } from '@/types/mapAdapters';
import { applyMapContent, type MapContent } from '@dev/browser/map/applyMapContent';
import { createMap, easeCamera, setInteractive } from '@dev/browser/map/createMap';

/** Draws the app's sources and layers over the fictional dev valley. */
export function MapLibreView({ ref, ...props }: MapViewProps): ReactNode {
  const { baseLayer, colorScheme, sources, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap | null>(null);
  const appliedContent = useRef<MapContent | null>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;

    const map = createMap(containerRef.current, () => getProps());
    mapRef.current = map;
    appliedContent.current = null;
    map.on('style.load', () => setLoadedMap(map));
    window.quadratDev.maps.push(map);

    return () => {
      window.quadratDev.maps = window.quadratDev.maps.filter((other) => other !== map);
      map.remove();
    };
  }, []);

  useEffect(() => {
    if (!loadedMap || loadedMap !== mapRef.current) return;

    const content = { baseLayer, colorScheme, sources };
    applyMapContent(loadedMap, content, appliedContent.current);
    appliedContent.current = content;
  }, [loadedMap, baseLayer, colorScheme, sources]);

  useEffect(() => {
    if (mapRef.current) setInteractive(mapRef.current, isInteractive);
  }, [isInteractive]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      if (mapRef.current) easeCamera(mapRef.current, camera, durationMs);
    },
    async queryFeatures({ x, y }, radiusPx, layers) {
      return (
        loadedMap?.queryRenderedFeatures(
          [
            [x - radiusPx, y - radiusPx],
            [x + radiusPx, y + radiusPx],
          ],
          { layers },
        ) ?? []
      );
    },
  }));

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}
