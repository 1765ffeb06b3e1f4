import { max, min, parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import { formatIsoDate } from '../../domain/dates';
import type { DateRange } from '../../services/api/types';
import { Column, DateTimeRow, IconButton, IconTile, ListRow } from '../shared';

interface SkippedRangeFieldsProps {
  label: string;
  range: DateRange;
  onChange: (range: DateRange) => void;
  onRemove: () => void;
}

/** Moving one end past the other moves both, so the range is never reversed. */
export function SkippedRangeFields({
  label,
  range,
  onChange,
  onRemove,
}: SkippedRangeFieldsProps): ReactElement {
  const fromDate = parseISO(range.from);
  const toDate = parseISO(range.to);
  const changeRange = (from: Date, to: Date): void =>
    onChange({ from: formatIsoDate(from), to: formatIsoDate(to) });
  return (
    <Column gap="none" role="group" aria-label={label}>
      <ListRow
        leading={<IconTile icon="sunny-outline" />}
        title={label}
        subtitle="No events on these days"
        action={<IconButton icon="close" variant="plain" label={`Remove ${label}`} onPress={onRemove} />}
      />
      <DateTimeRow
        label="First day"
        modes={['date']}
        value={fromDate}
        onChange={(date) => changeRange(date, max([date, toDate]))}
      />
      <DateTimeRow
        label="Last day"
        modes={['date']}
        value={toDate}
        onChange={(date) => changeRange(min([date, fromDate]), date)}
      />
    </Column>
  );
}
