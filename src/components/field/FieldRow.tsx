import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { describeField, type FieldInput } from '@/services/fields/fieldList';
import { SPACING } from '@/theme/metrics';
import type { FieldType } from '@/types/records';

const TYPE_ICONS: Record<FieldType, IconName> = {
  number: 'numbers',
  text: 'notes',
  choice: 'list',
  boolean: 'toggle-on',
};

interface FieldRowProps {
  field: FieldInput;
  onEdit: () => void;
  /** Shows arrows in place of the chevron. */
  reorder?: { isFirst: boolean; isLast: boolean; onMove: (offset: -1 | 1) => void };
}

export function FieldRow({ field, onEdit, reorder }: FieldRowProps): ReactNode {
  const rowProps = {
    icon: TYPE_ICONS[field.type],
    title: field.label,
    subtitle: describeField(field),
  };
  if (!reorder) return <ListRow {...rowProps} onPress={onEdit} />;

  return (
    <ListRow
      {...rowProps}
      trailing={
        <View style={styles.arrows}>
          <IconButton
            icon="arrow-upward"
            color="link"
            label={`Move ${field.label} up`}
            isDisabled={reorder.isFirst}
            onPress={() => reorder.onMove(-1)}
          />
          <IconButton
            icon="arrow-downward"
            color="link"
            label={`Move ${field.label} down`}
            isDisabled={reorder.isLast}
            onPress={() => reorder.onMove(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', margin: -SPACING.sm },
});
