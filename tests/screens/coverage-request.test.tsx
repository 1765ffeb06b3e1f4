import { screen } from '@testing-library/react-native';

import { buildCoverageRequest } from '../support/builders';
import { buildCarpoolRows, buildTakenSlot } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';
import { buildErrorReply } from '../support/test-transport';

const CREATE_ROUTE = 'POST /drive-slots/drive-slot-1/coverage';

function renderForm() {
  const driveSlots = [
    buildTakenSlot('user-1'),
    buildTakenSlot('user-1', { id: 'drive-slot-2', direction: 'from' }),
  ];
  return renderApp({
    rows: buildCarpoolRows({ driveSlots }),
    route: { name: 'CoverageRequest', params: { driveSlotId: 'drive-slot-1' } },
  });
}

function renderRequest(overrides = {}) {
  const request = buildCoverageRequest(overrides);
  return renderApp({
    rows: buildCarpoolRows({
      driveSlots: [buildTakenSlot(request.fromUserId, { state: 'covering' })],
      coverageRequests: [request],
    }),
    route: {
      name: 'CoverageRequest',
      params: { driveSlotId: 'drive-slot-1', coverageRequestId: request.id },
    },
  });
}

test('asks everyone by default', async () => {
  const { user, transport } = await renderForm();

  await user.press(getButton('Send request'));

  expect(transport.listBodies(CREATE_ROUTE)).toEqual([{ id: expect.any(String), note: '' }]);
});

test('sends the typed note', async () => {
  const { user, transport } = await renderForm();
  await user.paste(screen.getByLabelText('Note (optional)'), 'Stuck at work');

  await user.press(getButton('Send request'));

  expect(transport.listBodies(CREATE_ROUTE)).toMatchObject([{ note: 'Stuck at work' }]);
});

test('asks only the chosen members', async () => {
  const { user, transport } = await renderForm();
  await user.press(screen.getByLabelText('Choose people'));
  await user.press(screen.getByLabelText('Priya'));

  await user.press(getButton('Send request'));

  expect(transport.listRequests(CREATE_ROUTE)).toMatchObject([{ body: { targetUserIds: ['user-3'] } }]);
});

test('refuses an empty choice of members', async () => {
  const { user } = await renderForm();
  await user.press(screen.getByLabelText('Choose people'));

  await user.press(getButton('Send request'));

  expect(screen.getByText('Choose at least one person to ask.')).toBeOnTheScreen();
});

test('refuses a note of 201 characters', async () => {
  const { user } = await renderForm();
  await user.paste(screen.getByLabelText('Note (optional)'), 'a'.repeat(201));

  await user.press(getButton('Send request'));

  expect(screen.getByText('Use 200 characters or fewer.')).toBeOnTheScreen();
});

test('asks for another of the user’s drives', async () => {
  const { user, transport } = await renderForm();
  await user.press(getButton('Change drive'));
  await user.press(await screen.findByText('Soccer practice pick-up'));

  await user.press(screen.getByLabelText('Send request'));

  expect(transport.listRequests('POST /drive-slots/drive-slot-2/coverage')).toHaveLength(1);
});

test.each([
  [['user-3'], 'Waiting on Sam · Priya can’t'],
  [['user-2', 'user-3'], 'Nobody who was asked can drive.'],
])('tells the requester that %j declined', async (declinedUserIds, expectedText) => {
  await renderRequest({ fromUserId: 'user-1', targetUserIds: ['user-2', 'user-3'], declinedUserIds });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the requester withdraws the request', async () => {
  const { user, transport } = await renderRequest({ fromUserId: 'user-1', targetUserIds: ['user-2'] });

  await user.press(getButton(/^Withdraw/));

  expect(transport.listRequests('POST /coverage/coverage-request-1/withdraw')).toHaveLength(1);
});

test('a member who declined can still accept', async () => {
  const { user, setOnline } = await renderRequest();
  await setOnline(false);

  await user.press(getButton('I can’t'));

  expect(getButton('I’ll drive after all')).toBeOnTheScreen();
});

test('does not call a request covered before the server has accepted', async () => {
  const { user, setOnline } = await renderRequest();
  await setOnline(false);

  await user.press(getButton('I’ll drive'));

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.queryByText('Covered')).not.toBeOnTheScreen();
});

test('shows who covered the drive', async () => {
  const { publishRows } = await renderRequest();

  await publishRows({ coverageRequests: [buildCoverageRequest({ state: 'covered', acceptedBy: 'user-3' })] });

  expect(screen.getByText('Priya took this drive.')).toBeOnTheScreen();
});

test('shows "Already covered" in a toast and on the request', async () => {
  const { user, transport } = await renderRequest();
  transport.reply(
    'POST /coverage/coverage-request-1/accept',
    buildErrorReply(409, 'already_covered', 'Already covered'),
  );

  await user.press(getButton('I’ll drive'));

  expect(screen.getAllByText('Already covered')).toHaveLength(2);
});

test('offers no retry after accepting a withdrawn request', async () => {
  const { user, transport } = await renderRequest();
  transport.reply(
    'POST /coverage/coverage-request-1/accept',
    buildErrorReply(409, 'coverage_withdrawn', 'Not needed'),
  );

  await user.press(getButton('I’ll drive'));

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});
