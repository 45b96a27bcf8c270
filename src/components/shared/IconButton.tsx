import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import type { ColorToken } from '@/theme/colors';
import { SIZE } from '@/theme/metrics';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textMuted',
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
