import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Logo } from '@/components/shared/Logo';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/theme/metrics';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` is for forms and tools, and `logo` for the first screen. */
  leading?: 'back' | 'close' | 'logo';
  /** Defaults to going back one screen. */
  onBack?: () => void;
  actions?: readonly { icon: IconName; label: string; onPress: () => void }[];
  /** A badge after the actions. */
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onBack,
  actions = [],
  accessory,
}: ScreenHeaderProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const handleBack = onBack ?? (() => navigation.goBack());

  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <View style={styles.bar}>
        {leading === 'back' && (
          <IconButton icon="arrow-back" label="Back" color="onHeader" onPress={handleBack} />
        )}
        {leading === 'close' && (
          <IconButton icon="close" label="Close" color="onHeader" onPress={handleBack} />
        )}
        {leading === 'logo' && (
          <View style={styles.logo}>
            <Logo size={30} />
          </View>
        )}
        <View style={styles.titles}>
          <AppText
            variant={leading === 'logo' ? 'headline' : 'title'}
            color="onHeader"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="onHeaderMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} color="onHeader" />
        ))}
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  logo: { paddingLeft: 14, paddingRight: 14 },
  titles: { flex: 1, paddingRight: SPACING.sm },
  accessory: { paddingRight: 10 },
});
