import type { ReactNode } from 'react';

import { ShapeThumbnail } from '@/components/shape/ShapeThumbnail';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePreferences } from '@/hooks/usePreferences';
import { describeShape } from '@/services/shapes/describeShape';
import type { Shape } from '@/types/records';

export function ShapeRow({ shape }: { shape: Shape }): ReactNode {
  const navigation = useAppNavigation();
  const { units } = usePreferences();

  return (
    <ListGroup>
      <ListRow
        leading={<ShapeThumbnail shape={shape} />}
        title={shape.name}
        subtitle={describeShape(shape, units)}
        onPress={() => navigation.navigate('ShapeDetail', { shapeId: shape.id })}
      />
    </ListGroup>
  );
}
