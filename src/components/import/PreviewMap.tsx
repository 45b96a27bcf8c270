import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MiniMap } from '@/components/map/MiniMap';
import { Card } from '@/components/shared/Card';
import { useRecords } from '@/hooks/useRecords';
import type { ValidRow } from '@/services/import/previewImport';

export function PreviewMap({ rows }: { rows: readonly ValidRow[] }): ReactNode {
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  const points = useMemo(
    () =>
      rows.map(({ content }) => ({
        lat: content.lat,
        lng: content.lng,
        color: (content.collection === 'asset' && content.color) || defaultColor,
      })),
    [rows, defaultColor],
  );
  if (points.length === 0) return null;

  return (
    <Card style={styles.card}>
      <MiniMap label="Map of the rows to import" points={points} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
