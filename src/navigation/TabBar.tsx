import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { ThemeContext, useTheme } from '@/contexts/ThemeContext';
import type { TabParamList } from '@/navigation/paramLists';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';

const TABS: { name: keyof TabParamList; label: string; icon: IconName }[] = [
  { name: 'Map', label: 'Map', icon: 'map' },
  { name: 'Tables', label: 'Tables', icon: 'table-rows' },
  { name: 'Scan', label: 'Scan', icon: 'qr-code-scanner' },
  { name: 'Charts', label: 'Charts', icon: 'insert-chart-outlined' },
  { name: 'Overview', label: 'Project', icon: 'folder-open' },
];

/** iOS has no trait for `tab`, so VoiceOver would announce no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar(props: BottomTabBarProps): ReactNode {
  const { scheme } = useTheme();
  const isUnderCamera = props.state.routeNames[props.state.index] === 'Scan';

  return (
    <ThemeContext value={isUnderCamera ? 'dark' : scheme}>
      <TabList {...props} />
    </ThemeContext>
  );
}

function TabList({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && { backgroundColor: colors.linkSoft }]}>
              <Icon name={icon} color={isSelected ? 'link' : 'textMuted'} />
            </View>
            <AppText
              variant="captionStrong"
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
