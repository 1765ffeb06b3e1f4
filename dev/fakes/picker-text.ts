import { format, isValid, parse } from 'date-fns';

import type { DateTimePickerProps } from '../../src/services/device/interaction';

type PickerMode = DateTimePickerProps['mode'];

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function formatPickerText(mode: PickerMode, value: Date): string {
  return format(value, PATTERNS[mode]);
}

/** Returns `value` with its date or time replaced by `text`, or null when `text` is incomplete or invalid. */
export function parsePickerText(mode: PickerMode, text: string, value: Date): Date | null {
  const parts = {
    date: formatPickerText('date', value),
    time: formatPickerText('time', value),
    [mode]: text,
  };
  const parsed = parse(`${parts.date} ${parts.time}`, `${PATTERNS.date} ${PATTERNS.time}`, value);
  return text.length === PATTERNS[mode].length && isValid(parsed) ? parsed : null;
}
