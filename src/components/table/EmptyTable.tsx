import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { NoMatchesState } from '@/components/filter/NoMatchesState';
import { NoRecordsState } from '@/components/filter/NoRecordsState';
import type { TableView } from '@/components/table/useTableView';
import { useRecords } from '@/hooks/useRecords';
import { EMPTY_FILTER } from '@/services/filters/recordFilter';

export function EmptyTable({ view }: { view: TableView }): ReactNode {
  const { kind, query } = view.criteria;
  const hasRecords = useRecords(
    (records) => (kind === 'assets' ? records.getAssets() : records.getSamples()).length > 0,
  );

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {hasRecords ? (
        <NoMatchesState
          kind={kind}
          message={query ? 'Try another code, name or filter.' : 'Try wider filters.'}
          onClear={() => view.updateCriteria({ filter: EMPTY_FILTER, query: '' })}
        />
      ) : (
        <NoRecordsState kind={kind} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
