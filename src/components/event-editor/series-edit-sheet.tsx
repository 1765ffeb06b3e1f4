import type { ReactElement } from 'react';

import { formatLongDate } from '../../domain/dates';
import { canApplyToFuture, describeFutureEdit } from '../../domain/events/series';
import type { SeriesEdit } from '../../hooks/events/use-event-form';
import { useRows } from '../../hooks/data/use-rows';
import type { Event } from '../../services/api/types';
import { ActionMenuSheet, type MenuAction } from '../shared';

export function SeriesEditSheet({
  event,
  sheet,
  input,
  saveEdit,
}: SeriesEdit & { event: Event }): ReactElement {
  const rows = useRows();
  const hasNewRule = input.recurrenceRule !== undefined;
  const actions: MenuAction[] = [];
  if (!hasNewRule)
    actions.push({
      label: 'This event only',
      description: formatLongDate(event.start),
      icon: 'today-outline',
      onPress: () => saveEdit('this'),
    });
  if (canApplyToFuture(rows, event, input))
    actions.push({
      label: 'This and all future events',
      description: describeFutureEdit(rows, event, input),
      icon: 'repeat-outline',
      onPress: () => saveEdit('future'),
    });
  return (
    <ActionMenuSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title="Change which events?"
      subtitle={
        hasNewRule ? 'You changed how it repeats. Earlier events stay.' : 'Earlier events stay as they are.'
      }
      actions={actions}
    />
  );
}
