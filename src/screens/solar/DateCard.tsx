import { type ReactElement, useState } from 'react';

import { solarDateSchema } from '@/domain/calculators/calculatorInputs';
import { type CalendarDate, formatCalendarDate } from '@/domain/calculators/timeZone';
import { calculatorInputsChanged } from '@/store/calculatorsSlice';
import { useAppDispatch } from '@/store/hooks';
import { RowCard } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Row';

import { DateTimeRow } from '../form/DateTimeRow';

export function DateCard({
  date,
  today,
}: {
  date: CalendarDate;
  today: CalendarDate;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [error, setError] = useState<string>();

  function handleChange(newDate: CalendarDate): void {
    const result = solarDateSchema.safeParse(newDate);
    setError(result.error?.issues[0]?.message);
    if (result.success)
      dispatch(calculatorInputsChanged({ solarDate: newDate === today ? null : newDate }));
  }

  return (
    <RowCard>
      <DateTimeRow kind="date" label="Date" value={date} error={error} onChange={handleChange} />
      {date !== today && (
        <Row label={`Back to ${formatCalendarDate(today)}`}>
          <Chip label="Today" onPress={() => handleChange(today)} />
        </Row>
      )}
    </RowCard>
  );
}
