import { addHours, subHours } from 'date-fns';

import { formatShortDate, formatTime } from '../../../src/domain/dates';
import { listDirectionSlots } from '../../../src/domain/drives/drives';
import type { Direction, Event } from '../../../src/services/api/types';
import { runHandler } from '../handlers';
import type { HandlerContext } from '../operations';
import { addActivity, GYMNASTICS, MATH_CLUB, PIANO, SOCCER, SWIM } from './activities';
import type { SeededCircle } from './people';

function getSlotId({ rows }: HandlerContext, event: Event, direction: Direction): string {
  const [slot] = listDirectionSlots(rows, event.id, direction);
  if (!slot) throw new Error(`seed: event title=${event.title} has no slot with direction=${direction}`);
  return slot.id;
}

function takeDrive(driver: HandlerContext, event: Event, direction: Direction): void {
  runHandler(driver, 'takeDriveSlot', { driveSlotId: getSlotId(driver, event, direction) });
}

/** Returns the id of a feed whose first two games have drivers. */
export function seedFeed({ circleId, kidIds, dana, sam, marcus }: SeededCircle): string {
  const { feedId } = runHandler(dana, 'createFeed', {
    circleId,
    input: {
      id: dana.generateId(),
      url: 'https://league.example/otters.ics',
      kidIds: [kidIds.maya, kidIds.zoe, kidIds.theo],
      color: '#2B8140',
    },
  });
  runHandler(dana, 'updateFeed', { feedId, input: { name: 'Otters U10' } });
  for (const game of dana.rows.listRowsBy('events', 'feedId', feedId).slice(0, 2)) {
    takeDrive(sam, game, 'to');
    takeDrive(marcus, game, 'from');
  }
  return feedId;
}

/** Returns today's practice, of a series that the three families share in a rotation. */
export function seedSoccer({ circleId, kidIds, dana, priya, marcus }: SeededCircle): Event {
  const practice = addActivity(dana, circleId, SOCCER, [kidIds.maya, kidIds.zoe, kidIds.theo]);
  takeDrive(dana, practice, 'to');
  takeDrive(marcus, practice, 'from');

  const rotationId = dana.generateId();
  const drivers = [priya, marcus, dana].map(({ userId }) => ({ userId }));
  const seriesId = practice.seriesId ?? undefined;
  runHandler(dana, 'createRotation', { circleId, input: { id: rotationId, seriesId, drivers } });
  runHandler(priya, 'confirmRotationDrives', { rotationId, input: {} });
  runHandler(marcus, 'confirmRotationDrives', { rotationId, input: {} });
  return practice;
}

/** The drop-off needs cover, and the pick-up is open. */
function seedSwim({ circleId, kidIds, priya }: SeededCircle): void {
  const swim = addActivity(priya, circleId, SWIM, [kidIds.omar, kidIds.leo]);
  takeDrive(priya, swim, 'to');
  runHandler({ ...priya, now: subHours(priya.now, 1) }, 'createCoverageRequest', {
    driveSlotId: getSlotId(priya, swim, 'to'),
    input: { id: priya.generateId(), note: 'My meeting moved. Can anyone take this one?' },
  });
}

/** It conflicts with Maya's soccer practice, and Dana has not confirmed its pick-up. */
function seedMathClub({ circleId, kidIds, dana, sam }: SeededCircle): void {
  const mathClub = addActivity(sam, circleId, MATH_CLUB, [kidIds.maya]);
  takeDrive(sam, mathClub, 'to');
  runHandler({ ...sam, now: subHours(sam.now, 3) }, 'assignDriver', {
    driveSlotId: getSlotId(sam, mathClub, 'from'),
    input: { userId: dana.userId, expectedDriverId: null },
  });
}

/** The stand-in has the drop-off, and Dana has yet to text her its new time. */
function seedPiano({ circleId, kidIds, standInDriverId, dana }: SeededCircle): void {
  const piano = addActivity(dana, circleId, PIANO, [kidIds.leo]);
  takeDrive(dana, piano, 'from');
  runHandler(dana, 'assignDriver', {
    driveSlotId: getSlotId(dana, piano, 'to'),
    input: { standInDriverId, expectedDriverId: null },
  });
  const time = formatTime(piano.start, { uses24HourClock: false });
  dana.rows.insertRow('standInNotices', {
    id: dana.generateId(),
    circleId,
    standInDriverId,
    userId: dana.userId,
    text: `Hi Grandma Jo, Leo’s piano lesson on ${formatShortDate(piano.start)} now starts at ${time}.`,
    createdAt: dana.now.toISOString(),
    sharedWithUserIds: [],
    dueAt: piano.start,
    expiresAt: addHours(piano.start, 1).toISOString(),
  });
}

/** Marcus has covered Priya's pick-up. */
function seedGymnastics({ circleId, kidIds, priya, marcus }: SeededCircle): void {
  const gymnastics = addActivity(priya, circleId, GYMNASTICS, [kidIds.zoe]);
  takeDrive(priya, gymnastics, 'to');
  const input = { id: priya.generateId(), targetUserIds: [marcus.userId] };
  runHandler(priya, 'createCoverageRequest', { driveSlotId: getSlotId(priya, gymnastics, 'from'), input });
  runHandler(marcus, 'acceptCoverageRequest', { coverageRequestId: input.id });
}

export function seedLessons(circle: SeededCircle): void {
  seedSwim(circle);
  seedMathClub(circle);
  seedPiano(circle);
  seedGymnastics(circle);
}
