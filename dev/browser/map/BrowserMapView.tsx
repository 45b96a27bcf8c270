import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { getStyleId } from '@/services/map/baseLayers';
import { SPACING } from '@/theme/metrics';
import type { MapViewProps } from '@/types/mapAdapters';
import { MapLibreView } from '@dev/browser/map/MapLibreView';
import { buildMissingTileSource } from '@dev/browser/map/missingTiles';
import { getLandColor } from '@dev/browser/map/valleyLayers';
import type { FakeDevice } from '@dev/fakes/device';
import { listCompletePacks, type FakePacks } from '@dev/fakes/map/mapService';

interface BrowserMapViewProps extends MapViewProps {
  device: FakeDevice;
  packStore: StoreApi<FakePacks>;
}

/** In airplane mode it draws the base layer only where a pack of the current style covers it. */
export function BrowserMapView({ device, packStore, ...props }: BrowserMapViewProps): ReactNode {
  const { baseLayer, colorScheme, sources, bottomInsetPx } = props;
  const { colors } = useTheme();
  const isAirplaneMode = useStore(device, (state) => state.isAirplaneMode);
  const packs = useStore(packStore);

  const missingTiles = useMemo(() => {
    if (!isAirplaneMode || !baseLayer) return null;

    const styleId = getStyleId(baseLayer, colorScheme);
    const stylePacks = listCompletePacks(packs).filter((pack) => pack.styleId === styleId);
    return buildMissingTileSource(stylePacks, getLandColor(colorScheme));
  }, [isAirplaneMode, baseLayer, colorScheme, packs]);

  return (
    <>
      <MapLibreView {...props} sources={missingTiles ? [missingTiles, ...sources] : sources} />
      {/* Marks the position of the Mapbox logo, so a screenshot shows whether anything covers it. */}
      <AppText
        aria-hidden
        color="textMuted"
        style={[styles.logo, { bottom: bottomInsetPx, backgroundColor: colors.surface }]}
      >
        Dev map
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  logo: {
    position: 'absolute',
    margin: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    fontSize: 10,
    lineHeight: 16,
    pointerEvents: 'none',
  },
});
