import { addMonths, endOfDay, parseISO, startOfToday } from 'date-fns';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { DateField } from '@/components/shared/DateField';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { RadioRow } from '@/components/shared/RadioRow';
import { Sheet } from '@/components/shared/Sheet';
import { formatDate } from '@/utils/formatDate';

interface EndDateRowProps {
  expiresAt: string | null;
  onChange: (expiresAt: string | null) => void;
}

export function EndDateRow({ expiresAt, onChange }: EndDateRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastDay = expiresAt === null ? null : parseISO(expiresAt);
  const setLastDay = (day: Date) => onChange(endOfDay(day).toISOString());
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        title="Access ends"
        value={lastDay ? formatDate(lastDay) : 'Never'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Access ends"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <ListGroup role="radiogroup" aria-label="Access ends">
            <RadioRow title="Never" isSelected={!lastDay} onPress={() => onChange(null)} />
            <RadioRow
              title="On a date"
              subtitle="The project leaves their phone at the end of that day, even with no signal"
              isSelected={Boolean(lastDay)}
              onPress={() => setLastDay(lastDay ?? addMonths(startOfToday(), 1))}
            />
          </ListGroup>
          {lastDay && (
            <DateField
              label="Last day"
              value={lastDay}
              minimumDate={startOfToday()}
              onChange={setLastDay}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
