import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import backgroundImage from '@/assets/images/sign-in-background.jpg';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Logo } from '@/components/shared/Logo';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';

const HEIGHT_FRACTION = 0.4;

export function SignInHero({ onOpenSettings }: { onOpenSettings: () => void }): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();

  return (
    <View
      style={[styles.hero, { minHeight: height * HEIGHT_FRACTION, backgroundColor: colors.header }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={backgroundImage} contentFit="cover" style={StyleSheet.absoluteFill} />
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="shade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.header} />
              <Stop offset="0.25" stopColor={colors.header} stopOpacity={0.1} />
              <Stop offset="0.6" stopColor={colors.header} stopOpacity={0.7} />
              <Stop offset="0.9" stopColor={colors.header} stopOpacity={0.95} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#shade)" />
        </Svg>
      </View>
      <View style={styles.settings}>
        <IconButton icon="settings" label="Settings" color="onHeader" onPress={onOpenSettings} />
      </View>
      <View style={styles.brand}>
        <View style={styles.name}>
          <Logo size={48} />
          <AppText variant="readout" color="onHeader" allowFontScaling={false}>
            Quadrat
          </AppText>
        </View>
        <AppText color="onHeaderMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          Map it, sample it, share it. Even with no signal.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'space-between', paddingBottom: RADIUS.sheet },
  settings: { alignSelf: 'flex-end', padding: SPACING.xs },
  brand: { gap: SPACING.sm, padding: SPACING.xl },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
