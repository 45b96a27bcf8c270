import { useState, type ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';

interface SheetRowProps extends Omit<ListRowProps, 'onPress'> {
  renderContent: (closeSheet: () => void) => ReactNode;
}

/** A list row that opens a sheet with the same title. */
export function SheetRow({ renderContent, ...rowProps }: SheetRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={rowProps.title} onClose={closeSheet}>
          {renderContent(closeSheet)}
        </Sheet>
      )}
    </>
  );
}
