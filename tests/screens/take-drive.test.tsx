import { screen } from '@testing-library/react-native';

import { buildCoverageRequest } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { buildEventWithDrives, buildScheduleRows, MY_DRIVE } from '../support/schedule-rows';

const SOCCER = buildEventWithDrives('Soccer', '12 17:00', '12 18:00', { locationText: 'Juniper Park' });
const REQUEST = buildCoverageRequest({
  driveSlotId: 'Soccer to',
  fromUserId: 'user-2',
  targetUserIds: ['user-1'],
});

/** The user drives Leo to `locationText` at the time of Soccer's drop-off. */
function buildBusyRows(locationText: string) {
  const options = { kidIds: ['leo'], locationText, to: MY_DRIVE };
  return buildScheduleRows(SOCCER, buildEventWithDrives('Tennis', '12 17:00', '12 18:00', options));
}

test('taking a drive names its day and time', async () => {
  const { user } = await renderApp({ rows: buildScheduleRows(SOCCER) });

  await user.press(getButton('Take it: Soccer drop-off'));

  expect(screen.getByText('Added to your drives: Today 5:00 PM')).toBeOnTheScreen();
});

test.each([
  ['Take it', []],
  ['I’ll drive', [REQUEST]],
])('“%s” names the user’s overlapping drive first', async (label, coverageRequests) => {
  const { user, adapters } = await renderApp({ rows: { ...buildBusyRows('Elm Courts'), coverageRequests } });

  await user.press(getButton(`${label}: Soccer drop-off`));

  expect(adapters.dialogs.confirmations[0]).toMatchObject({
    title: 'You’re already driving then',
    message: 'Tennis drop-off: Today 5:00 PM',
  });
});

test.each([
  ['Take it', 'POST /drive-slots/Soccer to/take', []],
  ['I’ll drive', 'POST /coverage/coverage-request-1/accept', [REQUEST]],
])('“%s” sends the time and venue that the user saw', async (label, route, coverageRequests) => {
  const { user, transport } = await renderApp({ rows: { ...buildScheduleRows(SOCCER), coverageRequests } });

  await user.press(getButton(`${label}: Soccer drop-off`));

  expect(transport.listBodies(route)).toEqual([
    { expectedArriveAt: '2027-01-12T23:00:00.000Z', expectedLocationText: 'Juniper Park' },
  ]);
});

test('declining that question takes nothing', async () => {
  const { user, adapters, transport } = await renderApp({ rows: buildBusyRows('Elm Courts') });
  adapters.dialogs.confirmAnswer = false;

  await user.press(getButton('Take it: Soccer drop-off'));

  expect(transport.listRequests('POST /drive-slots/Soccer to/take')).toEqual([]);
});

test('a second drive to the same venue is taken without a question', async () => {
  const { user, adapters, transport } = await renderApp({ rows: buildBusyRows('Juniper Park') });
  adapters.dialogs.confirmAnswer = false;

  await user.press(getButton('Take it: Soccer drop-off'));

  expect(transport.listRequests('POST /drive-slots/Soccer to/take')).toHaveLength(1);
});
