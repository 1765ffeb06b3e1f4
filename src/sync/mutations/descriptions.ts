import { formatShortDate } from '../../domain/dates';
import { DIRECTION_LABELS } from '../../domain/drives/drive-text';
import { getEventDate } from '../../domain/events/events';
import type { RowView } from '../../domain/row-view';
import type { Direction } from '../../services/api/types';

export function describeKid(rows: RowView, kidId: string): string {
  return rows.getRow('kids', kidId)?.name ?? 'a kid';
}

/** Includes the date, because a series' events share a title. */
export function describeEvent(rows: RowView, eventId: string): string {
  const event = rows.getRow('events', eventId);
  return event ? `${event.title} on ${formatShortDate(getEventDate(event))}` : 'an event';
}

export function describeDirection(rows: RowView, eventId: string, direction: Direction): string {
  return `the ${DIRECTION_LABELS[direction].toLowerCase()} for ${describeEvent(rows, eventId)}`;
}

export function describeDrive(rows: RowView, driveSlotId: string | undefined): string {
  const slot = rows.getRow('driveSlots', driveSlotId);
  return slot ? describeDirection(rows, slot.eventId, slot.direction) : 'a drive';
}
