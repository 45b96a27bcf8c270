import { useState, type ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { DateField } from '@/components/shared/DateField';
import { ListGroup } from '@/components/shared/ListGroup';
import { RadioRow } from '@/components/shared/RadioRow';
import { Sheet } from '@/components/shared/Sheet';
import { useToday } from '@/hooks/useToday';
import {
  describeDateRange,
  PRESET_DATE_RANGES,
  resolveDateRange,
  type DateRange,
} from '@/services/filters/dateRange';

const DEFAULT_CUSTOM_RANGE: DateRange = { kind: 'last30Days' };

interface DateRangeSheetProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

/** Calls `onClose`, then `onChange`, when a range is chosen. */
export function DateRangeSheet({ value, onChange, onClose }: DateRangeSheetProps): ReactNode {
  const todayMs = useToday();
  const [isEditingCustom, setIsEditingCustom] = useState(false);
  const [{ fromMs, toMs }, setBounds] = useState(() =>
    resolveDateRange(value.kind === 'all' ? DEFAULT_CUSTOM_RANGE : value, todayMs),
  );

  function applyRange(range: DateRange): void {
    onClose();
    onChange(range);
  }

  // Moving one bound past the other moves both, so the range is never inverted.
  function handleFromChange(date: Date): void {
    setBounds({ fromMs: date.getTime(), toMs: Math.max(date.getTime(), toMs) });
  }

  function handleToChange(date: Date): void {
    setBounds({ fromMs: Math.min(date.getTime(), fromMs), toMs: date.getTime() });
  }

  if (isEditingCustom) {
    const customRange: DateRange = { kind: 'custom', firstDayMs: fromMs, lastDayMs: toMs };
    return (
      <Sheet title="Custom range" onClose={onClose}>
        <DateField label="From" value={new Date(fromMs)} onChange={handleFromChange} />
        <DateField label="To" value={new Date(toMs)} onChange={handleToChange} />
        <ButtonRow>
          <Button variant="secondary" label="Back" onPress={() => setIsEditingCustom(false)} />
          <Button label="Apply dates" onPress={() => applyRange(customRange)} />
        </ButtonRow>
      </Sheet>
    );
  }

  return (
    <Sheet title="Dates" onClose={onClose}>
      <ListGroup role="radiogroup" aria-label="Dates">
        {PRESET_DATE_RANGES.map((range) => (
          <RadioRow
            key={range.kind}
            title={describeDateRange(range)}
            isSelected={range.kind === value.kind}
            onPress={() => applyRange(range)}
          />
        ))}
        <RadioRow
          title="Custom range…"
          subtitle={value.kind === 'custom' ? describeDateRange(value) : undefined}
          isSelected={value.kind === 'custom'}
          onPress={() => setIsEditingCustom(true)}
        />
      </ListGroup>
    </Sheet>
  );
}
