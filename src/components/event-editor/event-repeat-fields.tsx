import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import { formatIsoDate } from '../../domain/dates';
import type { EditedRows } from '../../domain/events/event-form';
import { getMaxUntilDate } from '../../domain/events/recurrence';
import { useRepeatField } from '../../hooks/events/use-repeat-field';
import { LIMITS } from '../../services/api/limits';
import { Column, DateTimeRow, FieldError, IconTile, ListRow, RowGroup, WeekdayPicker } from '../shared';
import { RepeatIntervalRow } from './repeat-interval-row';
import { SkippedRangeFields } from './skipped-range-fields';

export function EventRepeatFields(editedRows: EditedRows): ReactElement {
  const {
    rule,
    startDate,
    summary,
    error,
    changeInterval,
    changeRule,
    addSkippedRange,
    replaceSkippedRange,
  } = useRepeatField(editedRows);
  return (
    <RowGroup>
      <Column gap="xs">
        <RepeatIntervalRow
          intervalWeeks={rule?.intervalWeeks ?? null}
          isInSeries={editedRows.savedRule !== undefined}
          summary={summary}
          onChange={changeInterval}
        />
        {rule && <WeekdayPicker weekdays={rule.weekdays} onChange={(weekdays) => changeRule({ weekdays })} />}
        {error?.field === 'weekdays' && <FieldError message={error.message} />}
      </Column>
      {rule && (
        <DateTimeRow
          label="Until"
          icon="calendar-outline"
          modes={['date']}
          value={parseISO(rule.until)}
          minimumDate={startDate}
          maximumDate={getMaxUntilDate(startDate)}
          onChange={(date) => changeRule({ until: formatIsoDate(date) })}
          error={error?.field === 'until' ? error.message : undefined}
        />
      )}
      {rule?.skippedRanges.map((range, index) => (
        <SkippedRangeFields
          key={index}
          label={`Break ${index + 1}`}
          range={range}
          onChange={(nextRange) => replaceSkippedRange(index, nextRange)}
          onRemove={() => replaceSkippedRange(index, null)}
        />
      ))}
      {rule && rule.skippedRanges.length < LIMITS.RecurrenceRule.skippedRanges.maxItems && (
        <ListRow
          aria-label="Add a break"
          leading={<IconTile icon="add" />}
          title="Add a break"
          titleColor="primary"
          subtitle="Skip holidays or days off"
          onPress={addSkippedRange}
        />
      )}
    </RowGroup>
  );
}
