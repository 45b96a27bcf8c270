import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import type { Stat } from '@/services/shapes/describeShape';
import { SIZE, SPACING } from '@/theme/metrics';

/** A secondary figure of the panel. With `onEdit`, it is a button. */
export function PanelStat({ label, value, onEdit }: Stat & { onEdit?: () => void }): ReactNode {
  const content = (
    <>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText variant="heading" color={onEdit ? 'link' : 'text'}>
          {value}
        </AppText>
        {onEdit && <Icon name="edit" size={16} color="link" />}
      </View>
    </>
  );

  return onEdit ? (
    <Touchable aria-label={`${label}: ${value}`} onPress={onEdit} style={styles.stat}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.stat}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: {
    flexGrow: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
