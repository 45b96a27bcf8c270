import type { ReactNode } from 'react';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow, type ListRowProps } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  /** False entries are skipped, so an action can be written as `canDelete && { … }`. */
  actions: readonly (SheetAction | false)[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.title}
              {...action}
              hasChevron={false}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
