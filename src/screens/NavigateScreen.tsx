import type { ReactNode } from 'react';

import { UnavailableRecordScreen } from '@/components/history/UnavailableRecordScreen';
import { AccuracyChip } from '@/components/location/AccuracyChip';
import { LocationPermissionBanner } from '@/components/location/LocationPermissionBanner';
import { InstructionCard } from '@/components/navigate/InstructionCard';
import { RouteMap } from '@/components/navigate/RouteMap';
import { RoutePanel } from '@/components/navigate/RoutePanel';
import { useGuidance } from '@/components/navigate/useGuidance';
import { Screen } from '@/components/shared/Screen';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useLocation } from '@/hooks/useLocation';
import { useRecords } from '@/hooks/useRecords';
import { toLngLat } from '@/services/geo/coordinates';
import type { Asset } from '@/types/records';

export function NavigateScreen(): ReactNode {
  const { assetId } = useRouteParams<'Navigate'>();
  const asset = useRecords((records) => records.findRecord('asset', assetId));
  if (!asset || asset.deleted) return <UnavailableRecordScreen noun="asset" record={asset} />;

  return <AssetNavigation asset={asset} />;
}

function AssetNavigation({ asset }: { asset: Asset }): ReactNode {
  const { permission, fix } = useLocation();
  const guidance = useGuidance(fix, toLngLat(asset));

  return (
    <Screen
      title={asset.name}
      subtitle={asset.code && asset.code !== asset.name ? asset.code : undefined}
      leading="close"
      isScrollable={false}
      accessory={
        <ThemeContext value="dark">
          <AccuracyChip accuracyM={fix?.accuracyM ?? null} />
        </ThemeContext>
      }
    >
      <RouteMap asset={asset} fix={fix}>
        {permission === 'granted' ? (
          <InstructionCard guidance={guidance} />
        ) : (
          <LocationPermissionBanner reason="Quadrat needs it to guide you to this asset." />
        )}
      </RouteMap>
      <RoutePanel asset={asset} guidance={guidance} />
    </Screen>
  );
}
