import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useTheme } from '@/contexts/ThemeContext';
import { getInitials } from '@/services/members/memberList';
import { RADIUS } from '@/theme/metrics';

export function Avatar({ name }: { name: string }): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors.linkSoft }]}>
      <AppText variant="heading" color="link" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
