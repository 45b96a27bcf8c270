import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Icon, type IconName } from '@/components/shared/Icon';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { TextButton } from '@/components/shared/TextButton';
import { useMemberName } from '@/hooks/useMemberName';
import type { HistoryEntry, HistoryEvent } from '@/services/history/buildHistory';
import type { PropertyChange } from '@/services/history/listChanges';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { formatDateTime } from '@/utils/formatDate';

const EVENT_APPEARANCES: Record<HistoryEvent, { verb: string; icon: IconName; tone: Tone }> = {
  created: { verb: 'Created', icon: 'add', tone: 'success' },
  saved: { verb: 'Saved', icon: 'check', tone: 'neutral' },
  edited: { verb: 'Edited', icon: 'edit', tone: 'info' },
  deleted: { verb: 'Deleted', icon: 'delete-outline', tone: 'danger' },
  restored: { verb: 'Restored', icon: 'restore', tone: 'success' },
};

interface HistoryEntryCardProps {
  entry: HistoryEntry;
  isCurrent: boolean;
  /** Omitted if the version cannot be restored. */
  onRestore?: () => void;
}

export function HistoryEntryCard({
  entry,
  isCurrent,
  onRestore,
}: HistoryEntryCardProps): ReactNode {
  const { record, event, changes, isPending, isSuperseded } = entry;
  const getMemberName = useMemberName();
  const { verb, icon, tone } = EVENT_APPEARANCES[event];
  const time = formatDateTime(record.updatedAt);

  return (
    <ListGroup>
      <ListRow
        icon={icon}
        tone={isSuperseded ? 'warning' : tone}
        title={`${verb} by ${getMemberName(record.updatedBy)}`}
        subtitle={isPending ? `${time} · Unsynced` : time}
        trailing={
          isCurrent ? (
            <Badge tone="success" label="Current" />
          ) : (
            onRestore && (
              <TextButton
                label="Restore"
                aria-label={`Restore the version of ${time}`}
                onPress={onRestore}
              />
            )
          )
        }
      />
      {(changes.length > 0 || isSuperseded) && (
        <View style={styles.changes}>
          {isSuperseded && (
            <AppText variant="captionStrong" color="warning">
              Not applied, because a newer change arrived first.
            </AppText>
          )}
          {changes.map((change, index) => (
            <ChangeRow key={index} {...change} />
          ))}
        </View>
      )}
    </ListGroup>
  );
}

function ChangeRow({ label, before, after }: PropertyChange): ReactNode {
  const afterText = after || 'Cleared';

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${afterText}${before ? `, was ${before}` : ''}`}
      style={styles.change}
    >
      <AppText variant="note" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.values}>
        {before ? (
          <View style={styles.before}>
            <AppText variant="note" color="textMuted">
              {before}
            </AppText>
            <Icon name="arrow-forward" size={14} color="textMuted" />
          </View>
        ) : null}
        <AppText variant="label">{afterText}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  // A label that is too wide for its column takes a line of its own.
  change: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { minWidth: '26%' },
  values: {
    flexGrow: 1,
    flexBasis: '66%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
  },
  before: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
