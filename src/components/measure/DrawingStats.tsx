import { useMemo, useState, type ReactNode } from 'react';

import { PanelStat } from '@/components/measure/PanelStat';
import { RadiusSheet } from '@/components/measure/RadiusSheet';
import { useRecords } from '@/hooks/useRecords';
import { listAssetsInside } from '@/services/shapes/assetsInside';
import {
  getBearingStat,
  getPerimeterStat,
  getPointCountStat,
  NO_VALUE,
} from '@/services/shapes/describeShape';
import type { Tool } from '@/services/shapes/drawing';
import { measureShape, type ShapeGeometry } from '@/services/shapes/measureShape';
import { formatRadius } from '@/services/shapes/radius';
import type { UnitSystem } from '@/types/geo';
import { formatNumber } from '@/utils/formatNumber';

interface DrawingStatsProps {
  tool: Tool;
  geometry: ShapeGeometry;
  units: UnitSystem;
  isCompact: boolean;
  onRadiusChange: (radiusM: number) => void;
}

export function DrawingStats(props: DrawingStatsProps): ReactNode {
  const { tool, geometry, units } = props;
  if (tool === 'assets') return <PanelStat {...getBearingStat(geometry)} />;
  if (tool === 'line') return <PanelStat {...getPointCountStat(geometry)} />;

  return (
    <>
      {tool === 'circle' ? (
        <RadiusStat {...props} />
      ) : (
        <PanelStat {...getPerimeterStat(geometry, units)} />
      )}
      <AssetCountStat {...props} />
    </>
  );
}

function RadiusStat({
  geometry: { radiusM },
  units,
  onRadiusChange,
}: DrawingStatsProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  if (radiusM === null) return <PanelStat label="Radius" value={NO_VALUE} />;

  return (
    <>
      <PanelStat
        label="Radius"
        value={formatRadius(radiusM, units)}
        onEdit={() => setIsEditing(true)}
      />
      {isEditing && (
        <RadiusSheet
          radiusM={radiusM}
          units={units}
          onChange={onRadiusChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function AssetCountStat({ geometry, isCompact }: DrawingStatsProps): ReactNode {
  const assets = useRecords((records) => records.getAssets());
  const value = useMemo(
    () =>
      measureShape(geometry).error
        ? NO_VALUE
        : formatNumber(listAssetsInside(geometry, assets).length),
    [geometry, assets],
  );

  return <PanelStat label={isCompact ? 'Assets' : 'Assets inside'} value={value} />;
}
