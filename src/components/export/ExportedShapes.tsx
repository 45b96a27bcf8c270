import type { ReactNode } from 'react';

import { ShapeRow } from '@/components/shape/ShapeRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecords } from '@/hooks/useRecords';

const INLINE_SHAPE_COUNT = 5;

export function ExportedShapes(): ReactNode {
  const navigation = useAppNavigation();
  const shapes = useRecords((records) => records.getShapes());
  const seeAllAction = { label: 'See all', onPress: () => navigation.navigate('Shapes') };

  return (
    <>
      <SectionTitle
        title="In this file"
        action={shapes.length > INLINE_SHAPE_COUNT ? seeAllAction : undefined}
      />
      {shapes.slice(0, INLINE_SHAPE_COUNT).map((shape) => (
        <ShapeRow key={shape.id} shape={shape} />
      ))}
    </>
  );
}
