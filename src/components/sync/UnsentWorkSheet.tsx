import type { ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Sheet } from '@/components/shared/Sheet';

interface UnsentWorkSheetProps {
  title: string;
  /** Omitted if the user's access allows none. The main button then only closes the sheet. */
  action?: { label: string; onPress: () => void };
  onDiscard: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Shows work that exists only on this device, to pursue or to discard. */
export function UnsentWorkSheet(props: UnsentWorkSheetProps): ReactNode {
  const { title, action, onDiscard, onClose, children } = props;
  const footer = (
    <ButtonRow>
      <Button variant="danger" label="Discard" onPress={onDiscard} />
      <Button {...(action ?? { label: 'Keep it', onPress: onClose })} />
    </ButtonRow>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
