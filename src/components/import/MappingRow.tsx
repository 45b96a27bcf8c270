import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { OptionSheet } from '@/components/shared/OptionSheet';
import type { CsvTable } from '@/services/csv/readCsv';
import { describeColumn } from '@/services/import/describeColumn';
import type { ImportTarget } from '@/services/import/targets';
import { SPACING } from '@/theme/metrics';

const MISSING_BADGE = { tone: 'danger', label: 'Choose' } as const;
const UNMAPPED_BADGE = { tone: 'neutral', label: 'None' } as const;

interface MappingRowProps {
  target: ImportTarget;
  table: CsvTable;
  columnIndex: number | undefined;
  /** True if the import cannot continue until this target has a column. */
  isMissing: boolean;
  onChange: (columnIndex: number | undefined) => void;
}

export function MappingRow({
  target,
  table,
  columnIndex,
  isMissing,
  onChange,
}: MappingRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const column = columnIndex === undefined ? null : describeColumn(table, columnIndex);
  const emptyBadge = isMissing ? MISSING_BADGE : UNMAPPED_BADGE;

  return (
    <>
      <ListRow
        title={target.isRequired ? `${target.label} *` : target.label}
        subtitle={column?.description ?? target.hint}
        aria-label={`${target.label}: ${(column ?? emptyBadge).label}`}
        hasChevron={false}
        onPress={() => setIsSheetOpen(true)}
        trailing={
          <View style={styles.selection}>
            <View style={styles.badge}>
              {column ? <Badge tone="info" label={column.label} /> : <Badge {...emptyBadge} />}
            </View>
            <Icon name="arrow-drop-down" color="textMuted" />
          </View>
        }
      />

      {isSheetOpen && (
        <OptionSheet<number | undefined>
          title={`Column for ${target.label}`}
          options={[
            { value: undefined, label: UNMAPPED_BADGE.label },
            ...table.headers.map((_, index) => ({ value: index, ...describeColumn(table, index) })),
          ]}
          value={columnIndex}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selection: {
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
  },
  badge: { flexShrink: 1 },
});
