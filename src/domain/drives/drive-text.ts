import type { Direction, Event } from '../../services/api/types';
import { formatDayWithTime, formatTime, type ClockFormat } from '../dates';
import { getWallClockTime, getZoneDifferenceMinutes } from '../events/time-zones';
import { formatKidNames, getFirstName } from '../names';
import { getArriveAt, isUnusedCar, type Drive } from './drives';

export const DIRECTION_LABELS: Record<Direction, string> = { to: 'Drop-off', from: 'Pick-up' };

/** "Soccer practice pick-up". */
export function formatDirectionTitle(event: Event, direction: Direction): string {
  return `${event.title} ${DIRECTION_LABELS[direction].toLowerCase()}`;
}

export function formatDriveTitle({ event, slot }: Drive): string {
  return formatDirectionTitle(event, slot.direction);
}

export function formatRiderNames({ riders }: Drive): string {
  return formatKidNames(riders) || 'No riders';
}

/** Names the riders, and also the driver where the status pill does not: "Maya, driven by Sam Okafor". */
export function formatDrivePeople(drive: Drive): string {
  if (drive.status === 'open' || drive.status === 'confirmed') return formatRiderNames(drive);
  return `${formatRiderNames(drive)}, driven by ${drive.isMine ? 'you' : drive.driverName}`;
}

/** A pill's label: "No driver", "Needs driver", "Unconfirmed", "Needs cover", "You drive" or "Sam drives". */
export function formatDriveStatus(drive: Drive): string {
  const { status, isMine, driverName = '', slot } = drive;
  if (isUnusedCar(drive)) return 'No driver';
  if (status === 'open') return 'Needs driver';
  if (status === 'unconfirmed') return 'Unconfirmed';
  if (status === 'covering') return 'Needs cover';
  if (isMine) return 'You drive';
  return `${slot.standInDriverId ? driverName : getFirstName(driverName)} drives`;
}

function isArrivalGuess(event: Event, direction: Direction): boolean {
  return direction === 'from' && event.isEndEstimated;
}

export function isDepartureGuess(drive: Drive): boolean {
  return drive.slot.isTravelFallback || isArrivalGuess(drive.event, drive.slot.direction);
}

function labelGuess(text: string, isGuess: boolean): string {
  return isGuess ? `${text} (a guess)` : text;
}

/** "6:30 PM", labeled as a guess when the event's end is one. A venue in another zone adds its own time. */
export function formatDirectionTime(event: Event, direction: Direction, clock: ClockFormat): string {
  const arriveAt = getArriveAt(event, direction);
  const timeText = labelGuess(formatTime(arriveAt, clock), isArrivalGuess(event, direction));
  if (getZoneDifferenceMinutes(event) === 0) return timeText;
  return `${timeText} (${formatTime(getWallClockTime(event, arriveAt), clock)} at the venue)`;
}

/** For a text message, whose reader does not know the time zone of the sender's device. */
export function formatVenueArrivalTime({ event, slot, arriveAt }: Drive, clock: ClockFormat): string {
  const zoneNote = getZoneDifferenceMinutes(event) === 0 ? '' : ' venue time';
  const timeText = formatTime(getWallClockTime(event, arriveAt), clock) + zoneNote;
  return labelGuess(timeText, isArrivalGuess(event, slot.direction));
}

export function formatArrivalTime({ event, slot }: Drive, clock: ClockFormat): string {
  return formatDirectionTime(event, slot.direction, clock);
}

/** "Today 6:30 PM": when the car must be at the venue. */
export function formatDriveSchedule(drive: Drive, now: Date, clock: ClockFormat): string {
  return formatDayWithTime(drive.arriveAt, now, formatArrivalTime(drive, clock));
}

/** "Leave by 4:25 PM", labeled as a guess when it rests on a fallback. */
export function formatLeaveBy(drive: Drive, clock: ClockFormat): string {
  return labelGuess(`Leave by ${formatTime(drive.slot.departAt, clock)}`, isDepartureGuess(drive));
}

/** Returns a sentence for each fallback behind the times on a drive's card. An open drive shows no departure. */
export function listGuessNotes(drive: Drive): string[] {
  const notes = [];
  if (drive.status !== 'open' && drive.slot.isTravelFallback)
    notes.push(`The ${drive.slot.travelMinutes} min of travel is a guess.`);
  if (isArrivalGuess(drive.event, drive.slot.direction)) notes.push('The end time is a guess.');
  return notes;
}
