import { omit } from 'es-toolkit';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/shared/Dialog';
import { Toast } from '@/components/shared/Toast';
import { OverlayContext, type Overlays, type ToastOptions } from '@/contexts/OverlayContext';

/** Draws sheets, dialogs and the toast above `children`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<Record<string, ReactNode>>({});
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  const overlays = useMemo<Overlays>(() => {
    const setLayer = (id: string, content: ReactNode) =>
      setLayers((current) => (content ? { ...current, [id]: content } : omit(current, [id])));

    return {
      setLayer,
      showToast: setToast,
      requestConfirmation: (options) =>
        new Promise((resolve) => {
          const id = `dialog:${options.title}`;
          const handleAnswer = (isConfirmed: boolean) => {
            setLayer(id, null);
            resolve(isConfirmed);
          };
          Keyboard.dismiss();
          setLayer(id, <Dialog {...options} onAnswer={handleAnswer} />);
        }),
    };
  }, []);

  const stack = [['screens', children] as const, ...Object.entries(layers)];
  return (
    <OverlayContext value={overlays}>
      {stack.map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < stack.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      {/* Always mounted, because it only avoids a keyboard that opens after it mounts. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.toastLayer, toast?.action && styles.interactive]}
      >
        {toast && <Toast toast={toast} onHide={hideToast} />}
      </KeyboardAvoidingView>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  toastLayer: { justifyContent: 'flex-end', pointerEvents: 'none' },
  interactive: { pointerEvents: 'box-none' },
});
