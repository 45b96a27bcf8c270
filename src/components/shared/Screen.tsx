import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from '@/components/shared/ScreenHeader';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/metrics';

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** False gives the children the whole body with no padding, for a map or a virtualised list. */
  isScrollable?: boolean;
  /** The main action, pinned above the keyboard. */
  footer?: ReactNode;
  refresh?: { isRunning: boolean; run: () => void };
}

export function Screen({
  children,
  isScrollable = true,
  footer,
  refresh,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: SPACING.lg + bottomInset },
          ]}
          refreshControl={
            refresh && (
              <RefreshControl
                refreshing={refresh.isRunning}
                onRefresh={refresh.run}
                tintColor={colors.textMuted}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: SPACING.md + bottomInset,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
});
