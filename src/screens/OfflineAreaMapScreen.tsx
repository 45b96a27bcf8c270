import { useMemo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocatedMap } from '@/components/map/LocatedMap';
import { Screen } from '@/components/shared/Screen';
import { useTheme } from '@/contexts/ThemeContext';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useAssetDots } from '@/hooks/useAssetDots';
import { toBoundsRing } from '@/services/map/viewport';
import { buildAreaSource } from '@/services/offline/areaSource';
import { describeZoomRange } from '@/services/offline/describeArea';

export function OfflineAreaMapScreen(): ReactNode {
  const { area } = useRouteParams<'OfflineAreaMap'>();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const assetSource = useAssetDots();
  const areaSource = useMemo(() => buildAreaSource(area.bounds, colors.highlight), [area, colors]);

  return (
    <Screen title={area.name} subtitle={describeZoomRange(area)} isScrollable={false}>
      <LocatedMap
        label={`Map of ${area.name}`}
        baseLayer={area.baseLayer}
        sources={[areaSource, assetSource]}
        initialView={toBoundsRing(area.bounds)}
        bottomInsetPx={insets.bottom}
      />
    </Screen>
  );
}
