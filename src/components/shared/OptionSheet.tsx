import type { ReactNode } from 'react';

import { ListGroup } from '@/components/shared/ListGroup';
import { RadioRow } from '@/components/shared/RadioRow';
import { Sheet } from '@/components/shared/Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={title}>
        {options.map((option, index) => (
          <RadioRow
            key={index}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
