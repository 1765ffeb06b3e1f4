import { act, screen } from '@testing-library/react-native';

import { openRoute } from '../../src/navigation/navigation-ref';
import { getButton, renderApp } from '../support/render-app';
import { buildSignupRows } from '../support/signup-rows';
import { buildErrorReply } from '../support/test-transport';

const REFUSAL_MESSAGE = 'That’s more than we can keep. Delete some old ones first.';
const NEW_EVENT = {
  route: 'POST /circles/circle-1/events',
  name: 'createEvent',
  params: {
    circleId: 'circle-1',
    input: {
      id: 'new',
      title: 'Recital',
      type: 'other',
      kidIds: ['kid-1'],
      start: '2027-01-12T23:00:00Z',
      end: '2027-01-13T00:00:00Z',
      timeZone: 'America/Chicago',
    },
  },
};
const NEW_SHEET = {
  route: 'POST /teams/team-1/sheets',
  name: 'createSheet',
  params: { teamId: 'team-1', input: { id: 'new', title: 'Potluck', slots: [] } },
};
const NEW_LIST = {
  route: 'POST /packing-lists',
  name: 'createPackingList',
  params: { input: { id: 'new', title: 'Swim bag', items: [] } },
};
const NEW_KID = {
  route: 'POST /circles/circle-1/kids',
  name: 'createKid',
  params: { circleId: 'circle-1', input: { id: 'new', name: 'Leo', color: '#2F6FDE' } },
};
const NEW_STAND_IN = {
  route: 'POST /circles/circle-1/stand-in-drivers',
  name: 'createStandInDriver',
  params: { circleId: 'circle-1', input: { id: 'new', name: 'Jo', phone: '+13125550142' } },
};

async function renderTabAfterRejection(tabName, { route, name, params }) {
  const app = await renderApp({
    rows: buildSignupRows(),
    route: { name: 'Tabs', params: { screen: tabName } },
  });
  app.transport.reply(route, buildErrorReply(409, 'limit_reached', REFUSAL_MESSAGE));
  await act(async () => app.services.mutate(name, params));
  return app;
}

test.each([
  ['Calendar', NEW_EVENT, 'Not saved: Add Recital'],
  ['Signups', NEW_SHEET, 'Not saved: Create Potluck'],
  ['Packing', NEW_LIST, 'Not saved: Create Swim bag'],
  ['Circle', NEW_KID, 'Not saved: Add Leo'],
])('the %s tab lists the refused creation of one of its items', async (tabName, mutation, expectedText) => {
  await renderTabAfterRejection(tabName, mutation);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the screen of a refused creation says that it was not saved', async () => {
  await renderTabAfterRejection('Calendar', NEW_EVENT);

  await act(async () => openRoute({ name: 'EventDetail', params: { eventId: 'new' } }));

  expect(screen.getByRole('heading', { name: 'This event wasn’t saved' })).toBeOnTheScreen();
});

test('the toast leaves a long message to the banner', async () => {
  await renderTabAfterRejection('Calendar', NEW_EVENT);

  expect(screen.getByText('A change wasn’t saved')).toBeOnTheScreen();
});

test('a tab omits another tab’s rejection', async () => {
  await renderTabAfterRejection('Packing', NEW_EVENT);

  expect(screen.queryByText('Not saved: Add Recital')).not.toBeOnTheScreen();
});

test('the Hub’s tab counts the rejections', async () => {
  await renderTabAfterRejection('Packing', NEW_EVENT);

  expect(screen.getByRole('tab', { name: 'Hub, 1 change not saved' })).toHaveTextContent(/1/);
});

test.each([NEW_EVENT, NEW_SHEET, NEW_KID, NEW_STAND_IN])(
  'the editor says why $name was refused',
  async (mutation) => {
    const { user } = await renderTabAfterRejection('Hub', mutation);

    await user.press(getButton('Edit'));

    expect(screen.getByRole('alert', { name: /What you entered is below/ })).toHaveTextContent(
      REFUSAL_MESSAGE,
      { exact: false },
    );
  },
);
