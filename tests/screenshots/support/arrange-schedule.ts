import { addMinutes } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { createCoverageRequest } from '../../../src/services/api/coverage';
import {
  assignDriver,
  deleteDriveSlot,
  setRide,
  takeDriveSlot,
  updateDriveSlot,
} from '../../../src/services/api/drives';
import { updateEvent } from '../../../src/services/api/events';
import { createRotation } from '../../../src/services/api/rotations';
import type * as Api from '../../../src/services/api/types';
import { arrangeEvent, type TestUser } from '../../e2e/support';
import { arrangeFeed } from '../../e2e/support/feeds';
import type { People } from './arrange-people';
import type { Dataset } from './datasets';

export const PARK_COORDINATES = { lat: 42.03, lng: -87.75 };

function buildEventInput(dataset: Dataset, title: string, venue: string, start: string, durationMin: number) {
  return {
    title: dataset.formatTitle(title),
    locationText: dataset.formatTitle(venue),
    start: new Date(start).toISOString(),
    end: addMinutes(start, durationMin).toISOString(),
    ...PARK_COORDINATES,
  };
}

/** Gives the open drives of the matching events to `drivers`, in turn and in order of departure. */
async function takeOpenDrives(drivers: [TestUser, ...TestUser[]], isMatch: (event: Api.Event) => boolean) {
  const eventIds = (await drivers[0].listRows('events')).filter(isMatch).map(({ id }) => id);
  const openSlots = (await drivers[0].listRows('driveSlots'))
    .filter(({ eventId, state }) => state === 'open' && eventIds.includes(eventId))
    .sort((first, second) => first.departAt.localeCompare(second.departAt));
  for (const [index, { id }] of openSlots.entries()) {
    await takeDriveSlot(drivers[index % drivers.length]!.send, { driveSlotId: id });
  }
}

async function seatRidersInOneCar(
  { dana, riders }: People,
  { id, eventId, direction, seats }: Api.DriveSlot,
) {
  await updateDriveSlot(dana.send, { driveSlotId: id, input: { seats: Math.max(seats, riders.length) } });
  for (const kid of riders) {
    await setRide(dana.send, { eventId, direction, kidId: kid.id, input: { driveSlotId: id } });
  }
  const emptySlots = (await dana.listRows('driveSlots')).filter(
    ({ riderKidIds }) => riderKidIds.length === 0,
  );
  for (const slot of emptySlots) await deleteDriveSlot(dana.send, { driveSlotId: slot.id });
}

/** A series. Today Dana has the drop-off, and the pick-up is open. */
async function arrangePractice(people: People, dataset: Dataset) {
  const { dana, sam, priya, marcus, maya, riders } = people;
  const { event, toSlot, fromSlot } = await arrangeEvent(dana, maya, {
    ...buildEventInput(dataset, 'Soccer practice', 'Juniper Park', '2027-03-09T17:00', 90),
    sport: 'Soccer',
    setting: 'outdoor',
    kidIds: riders.map(({ id }) => id),
    recurrenceRule: { weekdays: [2, 4], until: '2027-04-06' },
  });
  await seatRidersInOneCar(people, toSlot);
  await seatRidersInOneCar(people, fromSlot);
  await takeDriveSlot(dana.send, { driveSlotId: toSlot.id });
  await takeOpenDrives(
    [priya, dana, marcus, sam],
    ({ id, seriesId }) => seriesId === event.seriesId && id !== event.id,
  );
  return event;
}

/** Priya asks for cover on the drop-off. */
async function arrangeSwimLesson({ priya, zoe }: People, dataset: Dataset) {
  const input = buildEventInput(dataset, 'Swim lesson', 'Lakeview Pool', '2027-03-10T16:00', 45);
  const { event, toSlot } = await arrangeEvent(priya, zoe, input);
  await takeOpenDrives([priya], ({ id }) => id === event.id);
  await createCoverageRequest(priya.send, {
    driveSlotId: toSlot.id,
    input: { id: randomUUID(), note: 'Stuck in a meeting until four.' },
  });
  return event;
}

/** Overlaps Thursday's practice. The stand-in has yet to confirm the drop-off. */
async function arrangeMathClub({ dana, sam, maya, standIn }: People, dataset: Dataset) {
  const input = buildEventInput(dataset, 'Math club', 'Alder Elementary', '2027-03-11T16:30', 60);
  const { event, toSlot, fromSlot } = await arrangeEvent(dana, maya, { ...input, type: 'school' });
  await assignDriver(dana.send, {
    driveSlotId: toSlot.id,
    input: { standInDriverId: standIn.id, expectedDriverId: null },
  });
  await takeDriveSlot(sam.send, { driveSlotId: fromSlot.id });
  return event;
}

/** Two more events today: one that Sam drives, and one of another family. */
async function arrangeLessons({ sam, priya, leo, zoe }: People, dataset: Dataset) {
  const pianoInput = buildEventInput(dataset, 'Piano lesson', 'Keys Studio', '2027-03-09T19:00', 30);
  const piano = await arrangeEvent(sam, leo, pianoInput);
  await takeOpenDrives([sam], ({ id }) => id === piano.event.id);
  const gymnasticsInput = buildEventInput(dataset, 'Gymnastics', 'Tumble Hall', '2027-03-09T19:15', 60);
  const gymnastics = await arrangeEvent(priya, zoe, gymnasticsInput);
  await takeOpenDrives([priya], ({ id }) => id === gymnastics.event.id);
}

async function arrangeCancelledEvent({ dana, leo }: People, dataset: Dataset) {
  const input = buildEventInput(dataset, 'Scout hike', 'Orlen Woods', '2027-03-26T16:00', 120);
  const { event } = await arrangeEvent(dana, leo, { ...input, type: 'other' });
  await updateEvent(dana.send, { eventId: event.id, input: { cancelled: true } });
  return event;
}

/** A rotation that Sam started. Dana has yet to confirm her turns. */
async function arrangeSchoolRun({ dana, sam, circle, leo }: People, dataset: Dataset) {
  const { event } = await arrangeEvent(sam, leo, {
    ...buildEventInput(dataset, 'School', 'Alder Elementary', '2027-04-05T08:15', 405),
    type: 'school',
    recurrenceRule: { weekdays: [1, 2, 3, 4, 5], until: dataset.schoolRunEndDate },
  });
  await createRotation(sam.send, {
    circleId: circle.id,
    input: {
      id: randomUUID(),
      seriesId: event.seriesId!,
      drivers: [{ userId: sam.id }, { userId: dana.id }],
    },
  });
  return event;
}

/** The dev server's sample season, and a link that answers 404. */
async function arrangeFeeds(serverUrl: string, { dana, sam, priya, maya, leo }: People) {
  const feedId = await arrangeFeed(dana, maya, `${serverUrl}/dev/feeds/otters.ics?from=2027-03-09`);
  await arrangeFeed(dana, leo, `${serverUrl}/dev/feeds/missing.ics`);
  await takeOpenDrives([dana, sam, priya], (event) => event.feedId === feedId && event.start < '2027-04-05');
  const games = (await dana.listRows('events')).filter(({ type }) => type === 'game');
  return {
    game: games.find(({ start }) => start.startsWith('2027-03-13'))!,
    untimedGame: games.find(({ isTimeTbd }) => isTimeTbd)!,
  };
}

export async function arrangeSchedule(serverUrl: string, people: People, dataset: Dataset) {
  await arrangeLessons(people, dataset);
  return {
    practice: await arrangePractice(people, dataset),
    swimLesson: await arrangeSwimLesson(people, dataset),
    mathClub: await arrangeMathClub(people, dataset),
    cancelledHike: await arrangeCancelledEvent(people, dataset),
    ...(await arrangeFeeds(serverUrl, people)),
    schoolRun: await arrangeSchoolRun(people, dataset),
  };
}
