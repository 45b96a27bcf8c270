import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Icon } from '@/components/shared/Icon';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { Touchable } from '@/components/shared/Touchable';
import type { CsvTable } from '@/services/csv/readCsv';
import { describeColumn } from '@/services/import/describeColumn';
import type { ImportTarget } from '@/services/import/targets';
import { SIZE, SPACING } from '@/theme/metrics';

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
  const placeholder = isMissing ? 'Choose a column' : 'Not in this file';

  return (
    <>
      <Touchable
        aria-label={`${target.label}: ${column?.label ?? placeholder}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText variant="bodyStrong">
              {target.isRequired ? `${target.label} *` : target.label}
            </AppText>
            {column ? (
              <Badge tone="info" label={column.label} />
            ) : (
              <Badge tone={isMissing ? 'danger' : 'neutral'} label={placeholder} />
            )}
          </View>
          {(column ?? target.hint) && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {column?.description ?? target.hint}
            </AppText>
          )}
        </View>
        <Icon name="arrow-drop-down" color="textMuted" />
      </Touchable>

      {isSheetOpen && (
        <OptionSheet<number | undefined>
          title={`Column for ${target.label}`}
          options={[
            { value: undefined, label: 'Not in this file' },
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
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
  },
  content: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
