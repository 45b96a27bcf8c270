import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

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
  style: ViewStyle;
}

/** Opens a filter's sheet. While the filter is active, the end of the chip clears it. */
export function FilterChip({
  subject,
  label,
  isActive,
  onPress,
  onClear,
  style,
}: FilterChipProps): ReactNode {
  return (
    <View style={[styles.frame, style]}>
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
  frame: { minWidth: 2 * SIZE.touchTarget },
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
