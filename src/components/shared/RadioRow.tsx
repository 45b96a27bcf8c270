import type { ReactNode } from 'react';

import { Icon } from '@/components/shared/Icon';
import { ListRow, type ListRowProps } from '@/components/shared/ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'isDisabled'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      leading={
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          color={isSelected ? 'link' : 'textMuted'}
        />
      }
    />
  );
}
