import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import type { ColorToken } from '@/theme/colors';
import { MAX_CHROME_FONT_SCALE, SIZE } from '@/theme/metrics';

interface TextButtonProps extends Pick<PressableProps, 'aria-label'> {
  label: string;
  onPress: () => void;
  color?: ColorToken;
}

/** A short action inside a row, a banner or a section title. */
export function TextButton({
  label,
  color = 'link',
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
