import { screen } from '@testing-library/react-native';

import { buildCoverageRequest, buildStandInNotice } from '../support/builders';
import { buildCarpoolRows } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';
import { buildEventWithDrives, buildScheduleRows, MY_DRIVE, SAM_DRIVE } from '../support/schedule-rows';

function renderNoticeHub(userId: string) {
  return renderApp({ rows: buildCarpoolRows({ standInNotices: [buildStandInNotice({ userId })] }) });
}

test('accepts a coverage request from its card', async () => {
  const eventWithDrives = buildEventWithDrives('Swim', '26 17:00', '26 18:00', {
    to: { ...SAM_DRIVE, state: 'covering' },
  });
  const coverageRequests = [buildCoverageRequest({ driveSlotId: 'Swim to' })];
  const { user, transport } = await renderApp({
    rows: { ...buildScheduleRows(eventWithDrives), coverageRequests },
  });

  await user.press(getButton(/^I’ll drive/));

  expect(transport.listRequests('POST /coverage/coverage-request-1/accept')).toHaveLength(1);
});

test('shows the answer buttons of later drives on review', async () => {
  const drive = { ...MY_DRIVE, isConfirmed: false };
  const { user } = await renderApp({
    rows: buildScheduleRows(buildEventWithDrives('Swim', '26 17:00', '26 18:00', { to: drive, from: drive })),
  });
  expect(screen.getByText('2 drives need your answer')).toBeOnTheScreen();

  await user.press(getButton('Review drives'));

  expect(screen.getAllByRole('button', { name: /^I’ll drive/ })).toHaveLength(2);
});

test('labels a commitment that I have not confirmed', async () => {
  const eventWithDrives = buildEventWithDrives('Swim', '26 17:00', '26 18:00', {
    to: { ...MY_DRIVE, isConfirmed: false },
  });

  await renderApp({ rows: buildScheduleRows(eventWithDrives) });

  expect(getButton(/Leave by 4:25 PM/)).toHaveTextContent(/Unconfirmed/);
});

test('names a kid who is in no car', async () => {
  await renderApp({
    rows: buildScheduleRows(
      buildEventWithDrives('Swim', '12 17:00', '12 18:00', { to: { riderKidIds: [] } }),
    ),
  });

  expect(screen.getByText('Maya needs a ride')).toBeOnTheScreen();
});

test('opens the editor to set a missing time', async () => {
  const { user } = await renderApp({
    rows: buildScheduleRows(buildEventWithDrives('Meet', '16 00:00', '17 00:00', { isTimeTbd: true })),
  });

  await user.press(getButton('Set a time: Meet'));

  expect(screen.getByDisplayValue('Meet')).toBeOnTheScreen();
});

test('shows the actions after the fifth on request', async () => {
  const eventsWithDrives = ['10', '12', '14', '16'].map((hour) =>
    buildEventWithDrives(`Lesson ${hour}`, `12 ${hour}:00`, `12 ${hour}:30`),
  );
  const { user } = await renderApp({ rows: buildScheduleRows(...eventsWithDrives) });

  await user.press(getButton('3 more things'));

  expect(screen.getAllByText('Take it')).toHaveLength(8);
});

test('counts the rides still to settle when nothing is due today', async () => {
  await renderApp({
    rows: buildScheduleRows(buildEventWithDrives('Swim', '15 17:00', '15 18:00', { to: SAM_DRIVE })),
  });

  expect(screen.getByText('1 ride still to settle later this week')).toBeOnTheScreen();
});

test('names the next event when the week is empty', async () => {
  await renderApp({ rows: buildScheduleRows(buildEventWithDrives('Swim', '26 17:00', '26 18:00')) });

  expect(screen.getByText('Next up: Swim · Tue, Jan 26')).toBeOnTheScreen();
});

test('shows one heading for each day of this week’s drives', async () => {
  await renderApp({
    rows: buildScheduleRows(
      buildEventWithDrives('Swim', '13 17:00', '13 18:00'),
      buildEventWithDrives('Piano', '14 17:00', '14 18:00'),
    ),
  });

  const headings = screen.getAllByRole('heading', { name: /January/ });

  expect(headings.map(({ props }) => props.children)).toEqual([
    'Wednesday, January 13',
    'Thursday, January 14',
  ]);
});

test('a stand-in notice texts its message and the link', async () => {
  const { user, adapters } = await renderNoticeHub('user-1');

  await user.press(getButton('Send the text to Grandma Jo'));

  expect(adapters.smsComposer.drafts).toEqual([
    {
      recipients: ['+13125550142'],
      body: 'Soccer practice moved to 5:30 PM.\nhttps://thirdrow.example/drives/stand-in-token',
    },
  ]);
});

test('marking a stand-in as told dismisses the notice', async () => {
  const { user, setOnline } = await renderNoticeHub('user-1');
  await setOnline(false);

  await user.press(getButton('Mark as told: Grandma Jo'));

  expect(screen.queryByText('Tell Grandma Jo')).toBeNull();
});

test('another member’s notice is not shown', async () => {
  await renderNoticeHub('user-2');

  expect(screen.queryByText('Tell Grandma Jo')).toBeNull();
});
