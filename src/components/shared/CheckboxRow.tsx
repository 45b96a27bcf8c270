import type { ReactNode } from 'react';

import { Icon } from '@/components/shared/Icon';
import { ListRow, type ListRowProps } from '@/components/shared/ListRow';

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'trailing' | 'isDisabled'
> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      hasChevron={false}
      onPress={() => onChange(!isChecked)}
      leading={
        <Icon
          name={isChecked ? 'check-box' : 'check-box-outline-blank'}
          color={isChecked ? 'link' : 'textMuted'}
        />
      }
    />
  );
}
