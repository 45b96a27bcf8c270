import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { SIZE } from '@/theme/metrics';

interface FilterChipProps {
  /** For screen readers, such as `date`. */
  subject: string;
  label: string;
  isActive: boolean;
  onPress: () => void;
  onClear: () => void;
}

/** Opens a filter's sheet. While the filter is active, the end of the chip clears it. */
export function FilterChip({
  subject,
  label,
  isActive,
  onPress,
  onClear,
}: FilterChipProps): ReactNode {
  return (
    <View style={isActive ? styles.activeFrame : styles.inactiveFrame}>
      <Chip
        label={label}
        aria-label={`Filter by ${subject}: ${label}`}
        isSelected={isActive}
        trailingIcon={isActive ? undefined : 'arrow-drop-down'}
        onPress={onPress}
        style={isActive ? styles.activeChip : styles.inactiveChip}
      />
      {isActive && (
        <Touchable aria-label={`Clear ${subject} filter`} onPress={onClear} style={styles.clear}>
          <Icon name="close" size={18} color="link" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  activeFrame: { flexShrink: 1, minWidth: 2 * SIZE.touchTarget },
  inactiveFrame: { maxWidth: '42%' },
  activeChip: { paddingRight: 34 },
  inactiveChip: { gap: 2, paddingRight: 6 },
  clear: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 10,
  },
});
