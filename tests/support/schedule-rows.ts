import type { DriveSlot, Event } from '../../src/services/api/types';
import { buildCircle, buildDriveSlot, buildEvent, buildKid, buildMember } from './builders';

export const MY_DRIVE: Partial<DriveSlot> = { state: 'assigned', driverUserId: 'user-1', isConfirmed: true };
export const SAM_DRIVE: Partial<DriveSlot> = { ...MY_DRIVE, driverUserId: 'user-2' };
/** Maya's copy in the second circle. */
export const IN_SWIM_CLUB: Partial<Event> = { id: 'copy', circleId: 'circle-2', kidIds: ['maya-copy'] };

interface EventOptions extends Partial<Event> {
  to?: Partial<DriveSlot>;
  from?: Partial<DriveSlot>;
}

/** Parses "12 17:00", a day of January 2027 and a time in Chicago. */
export function parseJanuaryTime(text: string) {
  return new Date(`2027-01-${text.replace(' ', 'T')}:00-06:00`);
}

/** Builds an event of Maya's, whose id is its title, and its two slots with the server's default departures. */
export function buildEventWithDrives(
  title: string,
  startText: string,
  endText: string,
  { to, from, ...fields }: EventOptions = {},
) {
  const start = parseJanuaryTime(startText).toISOString();
  const end = parseJanuaryTime(endText).toISOString();
  const event = buildEvent({ id: title, title, start, end, kidIds: ['maya'], ...fields });
  const buildSlot = (direction: DriveSlot['direction'], departAtMs: number, overrides?: Partial<DriveSlot>) =>
    buildDriveSlot({
      id: `${event.id} ${direction}`,
      circleId: event.circleId,
      eventId: event.id,
      direction,
      riderKidIds: event.kidIds,
      departAt: new Date(departAtMs).toISOString(),
      ...overrides,
    });
  const driveSlots = [
    buildSlot('to', Date.parse(event.start) - 35 * 60_000, to),
    buildSlot('from', Date.parse(event.end) - 20 * 60_000, from),
  ];
  return { event, driveSlots };
}

/** Dana (user-1) has Maya and Leo in Northside, and Maya in Swim Club too. Sam (user-2) has Zoe. */
export function buildScheduleRows(...eventsWithDrives: ReturnType<typeof buildEventWithDrives>[]) {
  return {
    circles: [buildCircle(), buildCircle({ id: 'circle-2', name: 'Swim Club' })],
    members: [
      buildMember(),
      buildMember({ id: 'member-2', userId: 'user-2', role: 'member', displayName: 'Sam' }),
    ],
    kids: [
      buildKid({ id: 'maya', profileId: 'maya', color: '#2F6FDE' }),
      buildKid({ id: 'maya-copy', profileId: 'maya', color: '#2F6FDE', circleId: 'circle-2' }),
      buildKid({ id: 'leo', profileId: 'leo', color: '#C2540A', name: 'Leo' }),
      buildKid({ id: 'zoe', profileId: 'zoe', color: '#C9377E', name: 'Zoe', guardianUserIds: ['user-2'] }),
    ],
    events: eventsWithDrives.map(({ event }) => event),
    driveSlots: eventsWithDrives.flatMap(({ driveSlots }) => driveSlots),
  };
}
