import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/shared/FormScrollView';
import { ModalLayer } from '@/components/shared/ModalLayer';
import { SheetHeader } from '@/components/shared/SheetHeader';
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
  const dragOffsetPx = useSharedValue(0);
  const contentStyle = [styles.content, Boolean(footer) && styles.contentAboveFooter];

  return (
    <ModalLayer
      label={title}
      alignment="flex-end"
      onDismiss={onClose}
      dragOffsetPx={dragOffsetPx}
      style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: insets.bottom }]}
    >
      <SheetHeader title={title} dragOffsetPx={dragOffsetPx} onClose={onClose} />
      {isScrollable ? (
        <FormScrollView alwaysBounceVertical={false} contentContainerStyle={contentStyle}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[contentStyle, styles.fill]}>{children}</View>
      )}
      {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  fill: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  contentAboveFooter: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.sm },
});
