import { useState, type ReactNode } from 'react';

import { MainFigure } from '@/components/shape/MainFigure';
import { UnitToggle } from '@/components/shape/UnitToggle';
import { Card } from '@/components/shared/Card';
import { StatRow } from '@/components/shared/StatRow';
import { usePreferences } from '@/hooks/usePreferences';
import { listShapeStats } from '@/services/shapes/describeShape';
import { measureShape } from '@/services/shapes/measureShape';
import type { Shape } from '@/types/records';

export function ShapeFiguresCard({ shape }: { shape: Shape }): ReactNode {
  const [units, setUnits] = useState(usePreferences().units);

  return (
    <Card>
      <MainFigure tool={shape.kind} measurement={measureShape(shape)} units={units} />
      <StatRow stats={listShapeStats(shape, units)} />
      <UnitToggle units={units} onChange={setUnits} />
    </Card>
  );
}
