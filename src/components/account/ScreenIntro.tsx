import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

interface ScreenIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function ScreenIntro({ icon, tone, title, message }: ScreenIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </View>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, marginVertical: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
