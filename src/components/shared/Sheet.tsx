import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { ModalLayer } from '@/components/shared/ModalLayer';
import { OpenProjectContext } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { RADIUS, SPACING } from '@/theme/metrics';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** False makes the sheet full height and gives the children its body, for a virtualised list. */
  isScrollable?: boolean;
}

/**
 * A bottom sheet, open while it is mounted. It renders in the root overlay and not in a native
 * modal, because iOS cannot present a dialog or a picker while a modal is closing.
 */
export function Sheet(props: SheetProps): ReactNode {
  const id = useId();
  const { setLayer } = useOverlays();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const project = useContext(OpenProjectContext);

  useLayoutEffect(() => {
    setLayer(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <OpenProjectContext value={project}>
            <SheetPanel {...props} />
          </OpenProjectContext>
        </NavigationRouteContext>
      </NavigationContext>,
    );
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayer(id, null);
  }, [id, setLayer]);

  return null;
}

function SheetPanel({
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer
      label={title}
      alignment="flex-end"
      onDismiss={onClose}
      style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <AppText variant="title" role="heading" numberOfLines={2} style={styles.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fill]}>{children}</View>
      )}
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
