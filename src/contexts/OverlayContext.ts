import { createContext, type ReactNode } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface Overlays {
  showToast: (options: ToastOptions) => void;
  /** Resolves to true if the user confirms. */
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>;
  /** Shows `content` above the navigator. Null removes the layer. Use it through `Sheet`. */
  setLayer: (id: string, content: ReactNode) => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}
