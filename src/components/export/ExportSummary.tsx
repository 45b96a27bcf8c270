import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import type { ExportPlan } from '@/services/export/exportFile';
import { SPACING } from '@/theme/metrics';
import { formatCount } from '@/utils/formatNumber';

const MAX_HEADER_COUNT = 16;

export function ExportSummary({ plan }: { plan: ExportPlan }): ReactNode {
  const { name, rowCount, headers } = plan;
  const isTable = headers.length > 0;
  const hiddenHeaderCount = headers.length - MAX_HEADER_COUNT;

  return (
    <ListGroup>
      <ListRow
        icon="description"
        title={name}
        subtitle={
          isTable
            ? `${formatCount(rowCount, 'row')} · ${formatCount(headers.length, 'column')}`
            : 'For QGIS, with lengths and areas'
        }
      />
      {isTable && (
        <View style={styles.headers}>
          {headers.slice(0, MAX_HEADER_COUNT).map((header) => (
            <Badge key={header} label={header} />
          ))}
          {hiddenHeaderCount > 0 && <Badge tone="info" label={`${hiddenHeaderCount} more`} />}
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  headers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, padding: SPACING.md },
});
