import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlays } from '@/contexts/OverlayContext';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before any back action drops unsaved input. Call `allowLeaving` before leaving after a save. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);

    void requestConfirmation(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (!isConfirmed) return;

      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
