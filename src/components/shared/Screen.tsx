import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/shared/FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/shared/ScreenHeader';
import { useTheme } from '@/contexts/ThemeContext';
import { FLOATING_SHADOW, RADIUS, SIZE, SPACING } from '@/theme/metrics';

const FLOATING_CLEARANCE_PX = SIZE.control + 2 * SPACING.lg;

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** False gives the children the whole body with no padding, for a map or a virtualised list. */
  isScrollable?: boolean;
  /** The main action, pinned above the keyboard. */
  footer?: ReactNode;
  /** Floats over the bottom right corner. The content scrolls clear of it. */
  floatingButton?: ReactNode;
  refresh?: { isRunning: boolean; run: () => void };
}

export function Screen({
  children,
  isScrollable = true,
  footer,
  floatingButton,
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
        <FormScrollView
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: SPACING.lg + bottomInset },
            Boolean(floatingButton) && { paddingBottom: FLOATING_CLEARANCE_PX + bottomInset },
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
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {floatingButton ? (
        <View style={[styles.floating, { bottom: SPACING.lg + bottomInset }]}>
          {floatingButton}
        </View>
      ) : null}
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
  floating: {
    position: 'absolute',
    right: SPACING.lg,
    borderRadius: RADIUS.control,
    boxShadow: FLOATING_SHADOW,
  },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
});
