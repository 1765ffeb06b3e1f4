import { act, screen } from '@testing-library/react-native';

import { buildEvent, buildKid } from '../support/builders';
import { buildTakenSlot } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';

const PARK = { locationText: 'Juniper Park', lat: 41.9, lng: -87.6 };

async function renderEditor(events = [buildEvent()]) {
  const app = await renderApp({
    rows: { kids: [buildKid()], events },
    route: { name: 'EventEditor', params: { eventId: 'event-1' } },
  });
  const listUpdates = () => app.transport.listBodies('PATCH /events/event-1');
  return { ...app, listUpdates };
}

test('saves a suggested venue with its coordinates', async () => {
  const { user, listUpdates } = await renderEditor([buildEvent(), buildEvent({ id: 'event-2', ...PARK })]);

  await user.paste(screen.getByLabelText('Where'), ' juni');
  await user.press(getButton('Juniper Park'));
  await user.press(getButton('Save event'));

  expect(listUpdates()).toEqual([PARK]);
});

test('does not suggest the venue of another circle', async () => {
  await renderEditor([buildEvent(), buildEvent({ id: 'event-2', circleId: 'circle-2', ...PARK })]);

  expect(screen.queryByRole('button', { name: 'Juniper Park' })).not.toBeOnTheScreen();
});

test('sends unchanged coordinates with a changed text', async () => {
  const { user, adapters, listUpdates } = await renderEditor([buildEvent(PARK)]);
  adapters.location.coordinatesByAddress['Juniper Park, Field 3'] = { lat: 41.9, lng: -87.6 };

  await user.paste(screen.getByLabelText('Where'), 'Juniper Park, Field 3');
  await user.press(getButton('Save event'));

  expect(listUpdates()).toEqual([{ locationText: 'Juniper Park, Field 3', lat: 41.9, lng: -87.6 }]);
});

test('saves before the geocoder answers, and sends the coordinates afterward', async () => {
  const { user, adapters, publishRows, listUpdates } = await renderEditor();
  let resolveLookup;
  const lookup = new Promise((resolve) => (resolveLookup = resolve));
  adapters.location.geocodeAddress = () => lookup;

  await user.paste(screen.getByLabelText('Where'), 'Juniper Park');
  await user.press(getButton('Save event'));
  await publishRows({ events: [buildEvent({ locationText: 'Juniper Park' })] });
  await act(async () => resolveLookup({ status: 'found', coordinates: { lat: 41.9, lng: -87.6 } }));

  expect(listUpdates()).toEqual([
    { locationText: 'Juniper Park', lat: null, lng: null },
    { lat: 41.9, lng: -87.6 },
  ]);
});

test('says that travel is a guess when the venue is not found', async () => {
  const { user } = await renderEditor([buildEvent(PARK)]);

  await user.paste(screen.getByLabelText('Where'), 'The usual field');

  expect(screen.getByText('Not found on the map. A street address may work.')).toBeOnTheScreen();
  expect(
    screen.getByText('Without a place on the map or a travel time, travel is a 20 min guess.'),
  ).toBeOnTheScreen();
});

test('saves the arrival offset and the travel time as numbers', async () => {
  const { user, listUpdates } = await renderEditor();

  await user.paste(screen.getByLabelText('Arrive early (min)'), ' 30 ');
  await user.paste(screen.getByLabelText('Travel time (min)'), '120');
  await user.press(getButton('Save event'));

  expect(listUpdates()).toEqual([{ arrivalOffsetMinutes: 30, travelDurationMinutes: 120 }]);
});

test.each(['0', '1441', '1.5'])('refuses the travel time %s', async (text) => {
  const { user } = await renderEditor();

  await user.paste(screen.getByLabelText('Travel time (min)'), text);
  await user.press(getButton('Save event'));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 1440 minutes.');
});

test('locates the venue of a feed event on request', async () => {
  const { user, adapters, transport } = await renderApp({
    rows: { events: [buildEvent({ feedId: 'feed-1', locationText: 'Juniper Park' })] },
    route: { name: 'EventDetail', params: { eventId: 'event-1' } },
  });
  adapters.location.coordinatesByAddress['Juniper Park'] = { lat: 41.9, lng: -87.6 };

  await user.press(getButton('Locate for travel time and weather'));

  expect(transport.listWrites()).toMatchObject([{ body: { lat: 41.9, lng: -87.6 } }]);
});

test('opens Home location from the fallback travel time of a driver without one', async () => {
  const { user } = await renderApp({
    rows: { events: [buildEvent(PARK)], driveSlots: [buildTakenSlot('user-1')] },
    route: { name: 'EventDetail', params: { eventId: 'event-1' } },
  });

  await user.press(getButton('Add your home for a real estimate'));

  expect(screen.getByLabelText('Home address')).toBeOnTheScreen();
});
