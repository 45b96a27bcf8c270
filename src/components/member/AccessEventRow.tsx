import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { ROLE_LABELS } from '@/services/access/permissions';
import { describeAccess, describeAccessEvent } from '@/services/members/describeAccess';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import type { AccessEvent } from '@/types/api';
import { formatDateTime } from '@/utils/formatDate';

const ICON_BY_ACTION: Record<AccessEvent['action'], { icon: IconName; tone: Tone }> = {
  project_created: { icon: 'flag', tone: 'info' },
  invited: { icon: 'mail-outline', tone: 'info' },
  invite_resent: { icon: 'send', tone: 'info' },
  invite_revoked: { icon: 'cancel-schedule-send', tone: 'danger' },
  invite_accepted: { icon: 'person-add', tone: 'info' },
  invite_declined: { icon: 'person-off', tone: 'neutral' },
  access_changed: { icon: 'tune', tone: 'info' },
  key_approved: { icon: 'how-to-reg', tone: 'success' },
  key_reset: { icon: 'lock-reset', tone: 'warning' },
  key_rotated: { icon: 'vpn-key', tone: 'success' },
  removed: { icon: 'person-remove', tone: 'danger' },
  left: { icon: 'logout', tone: 'neutral' },
  ownership_transferred: { icon: 'swap-horiz', tone: 'warning' },
};

/** Not a `ListRow`, which truncates its title: an audit entry must show both names in full. */
export function AccessEventRow({ event }: { event: AccessEvent }): ReactNode {
  const { action, access, assignedAssetCount, createdAt } = event;

  return (
    <View accessible style={styles.row}>
      <IconTile {...ICON_BY_ACTION[action]} />
      <View style={styles.text}>
        <AppText variant="label">{describeAccessEvent(event)}</AppText>
        {access && (
          <AppText variant="caption">
            {ROLE_LABELS[access.role]} · {describeAccess(access, assignedAssetCount)}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {formatDateTime(parseISO(createdAt))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: 14, paddingVertical: 10 },
  text: { flex: 1, justifyContent: 'center' },
});
