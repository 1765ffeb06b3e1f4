import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { setIncluded } from '../../domain/arrays';
import type { CoverageFormValues } from '../../domain/drives/coverage';
import { formatAvailability, type DriverOption } from '../../domain/drives/driver-options';
import type { Drive } from '../../domain/drives/drives';
import { useLocale } from '../../hooks/device/use-locale';
import { useNow } from '../../hooks/device/use-now';
import { AvailabilityPill } from '../drives/availability-pill';
import { Avatar, Checkbox, FieldError, ListRow, RowGroup, SectionHeader, SegmentedControl } from '../shared';

const AUDIENCE_OPTIONS = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'chosen', label: 'Choose people' },
] as const;

interface RecipientsFieldProps {
  control: Control<CoverageFormValues>;
  drive: Drive;
  options: DriverOption[];
}

export function RecipientsField({ control, drive, options }: RecipientsFieldProps): ReactElement {
  const now = useNow();
  const locale = useLocale();
  const { field: audience } = useController({ control, name: 'audience' });
  const { field: targets, fieldState } = useController({ control, name: 'targetUserIds' });

  function renderOption(option: DriverOption): ReactElement {
    const { id, name } = option;
    const details = {
      subtitle: formatAvailability(option, drive, now, locale),
      trailing: <AvailabilityPill option={option} />,
    };
    if (audience.value === 'everyone')
      return <ListRow key={id} leading={<Avatar name={name} />} title={name} {...details} />;
    return (
      <Checkbox
        key={id}
        label={name}
        isChecked={targets.value.includes(id)}
        onChange={(isChecked) => targets.onChange(setIncluded(targets.value, id, isChecked))}
        {...details}
      />
    );
  }

  return (
    <>
      <SectionHeader title="Who to ask" />
      <SegmentedControl
        label="Who to ask"
        options={AUDIENCE_OPTIONS}
        value={audience.value}
        onChange={audience.onChange}
      />
      {audience.value === 'chosen' && <FieldError message={fieldState.error?.message} />}
      <RowGroup>{options.map(renderOption)}</RowGroup>
    </>
  );
}
