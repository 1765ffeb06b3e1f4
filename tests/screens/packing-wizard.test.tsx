import { act, screen } from '@testing-library/react-native';

import { openRoute } from '../../src/navigation/navigation-ref';
import { buildEvent, buildKid, buildPackingItem, buildPackingList } from '../support/builders';
import { deferReply } from '../support/deferred-reply';
import { getButton, renderApp } from '../support/render-app';
import { buildErrorReply } from '../support/test-transport';

const EVENT = buildEvent({ lat: 41.88, lng: -87.63, locationText: 'Juniper Park' });
const RAIN_REPLY = {
  status: 200,
  body: { date: '2027-01-12', highC: 8, lowC: 3, precipProb: 60, summary: 'Rain' },
};

function renderHub(rows = {}, isOnline = true) {
  return renderApp({ rows: { kids: [buildKid()], events: [EVENT], ...rows }, isOnline });
}

function openScreen(name: 'PackingWizard' | 'EventDetail') {
  return act(async () => openRoute({ name, params: { eventId: 'event-1' } }));
}

async function saveList({ user, transport }) {
  await user.press(getButton('Save list'));
  return transport.listRequests('POST /packing-lists')[0].body.items.map(({ text }) => text);
}

test('saves while the forecast is still loading', async () => {
  const app = await renderHub();
  deferReply(app.transport, 'GET /forecast');
  await openScreen('PackingWizard');

  expect(await saveList(app)).toEqual(['Water bottle', 'Uniform', 'Shoes', 'Shin guards', 'Soccer ball']);
});

test('a late forecast adds its items and keeps the edits', async () => {
  const { user, transport } = await renderHub();
  const { respond } = deferReply(transport, 'GET /forecast');
  await openScreen('PackingWizard');
  await user.press(getButton('Remove Uniform'));
  await user.press(getButton('Rename Shoes'));
  await user.paste(screen.getByLabelText('Item name'), 'Cleats');
  await user.press(getButton('Save'));

  await act(async () => respond(RAIN_REPLY));

  expect(await saveList({ user, transport })).toEqual([
    'Water bottle',
    'Cleats',
    'Shin guards',
    'Soccer ball',
    'Rain jacket',
    'Warm layer',
  ]);
});

test('asks again for a forecast that the server was still fetching', async () => {
  const { transport } = await renderHub();
  transport.replyOnce('GET /forecast', buildErrorReply(404, 'forecast_unavailable', 'Forecast unavailable'));
  transport.reply('GET /forecast', RAIN_REPLY);
  await openScreen('PackingWizard');
  await screen.findByText('Forecast unavailable');

  await act(() => jest.advanceTimersByTimeAsync(3_000));

  expect(await screen.findByText('Rain, 46°F')).toBeOnTheScreen();
});

test('notes that the forecast is unavailable offline', async () => {
  await renderHub({}, false);

  await openScreen('PackingWizard');

  expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
});

test('a list from a template gets the weather items that the template lacks', async () => {
  const { user, transport } = await renderHub({
    packingLists: [buildPackingList({ isTemplate: true })],
    packingItems: [buildPackingItem({ text: 'Rain jacket' })],
  });
  transport.reply('GET /forecast', RAIN_REPLY);
  await user.press(screen.getByRole('tab', { name: 'Packing' }));
  await user.press(screen.getByRole('radio', { name: 'Templates' }));
  await user.press(getButton('Use Soccer bag'));
  await user.press(getButton(/Soccer practice/));

  expect(await saveList({ user, transport })).toEqual(['Rain jacket', 'Warm layer']);
});

test('a list without an event follows the typed activity', async () => {
  const app = await renderApp({ route: { name: 'PackingWizard', params: {} } });
  await app.user.paste(screen.getByLabelText('List name'), 'Recital');
  await app.user.paste(screen.getByLabelText('Sport or activity'), 'violin');

  expect(await saveList(app)).toContain('Sheet music');
});

test('Event Detail shows the forecast on the venue card', async () => {
  const { transport } = await renderHub();
  transport.reply('GET /forecast', RAIN_REPLY);

  await openScreen('EventDetail');

  expect(getButton(/Juniper Park/)).toHaveTextContent(/46°F, 60% rain/);
});

test('Event Detail opens the event’s list once there is one', async () => {
  const { user } = await renderHub({ packingLists: [buildPackingList({ eventId: 'event-1' })] });
  await openScreen('EventDetail');

  await user.press(getButton('Packing list'));

  expect(screen.getByRole('heading', { name: 'Soccer bag' })).toBeOnTheScreen();
});
