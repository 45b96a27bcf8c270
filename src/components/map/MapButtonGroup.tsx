import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { FLOATING_SHADOW, RADIUS, SIZE } from '@/theme/metrics';

interface MapButton {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

/** A column of icon buttons that floats over a map. The parent positions it. */
export function MapButtonGroup({ buttons }: { buttons: readonly MapButton[] }): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {buttons.map(({ icon, label, onPress, isActive, isDisabled }, index) => (
        <Touchable
          key={index}
          aria-label={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[
            styles.button,
            index > 0 && { borderTopWidth: 1, borderColor: colors.border },
            isActive && { backgroundColor: colors.primary },
          ]}
        >
          <Icon name={icon} color={isActive ? 'onPrimary' : 'text'} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
