import { DIRECTION_LABELS } from '../../domain/drives/drive-text';
import type { RowView } from '../../domain/row-view';
import type { Direction } from '../../services/api/types';

export function describeKid(rows: RowView, kidId: string): string {
  return rows.getRow('kids', kidId)?.name ?? 'a kid';
}

export function describeEvent(rows: RowView, eventId: string): string {
  return rows.getRow('events', eventId)?.title ?? 'an event';
}

export function describeDirection(rows: RowView, eventId: string, direction: Direction): string {
  return `the ${DIRECTION_LABELS[direction].toLowerCase()} for ${describeEvent(rows, eventId)}`;
}

export function describeDrive(rows: RowView, driveSlotId: string | undefined): string {
  const slot = rows.getRow('driveSlots', driveSlotId);
  return slot ? describeDirection(rows, slot.eventId, slot.direction) : 'a drive';
}
