import { screen } from '@testing-library/react-native';

import { buildCarpoolRows, buildTakenSlot } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';

const BUBBLE_LABEL = 'Leave by 4:25 PM (a guess) · Soccer practice drop-off';

function renderBubble(now = '2027-01-12T22:00:00Z') {
  const driveSlots = [buildTakenSlot('user-1', { riderKidIds: ['kid-1', 'kid-2', 'kid-3'] })];
  return renderApp({ rows: buildCarpoolRows({ driveSlots }), now });
}

test('opens the share sheet when the composer cannot open', async () => {
  const { user, adapters } = await renderBubble();
  adapters.smsComposer.canCompose = false;

  await user.press(getButton('5 min away'));

  expect(adapters.shareSheet.sharedTexts).toEqual([
    'Dana here, about 5 minutes away. I’m taking Maya, Omar and Zoe to Soccer practice.',
  ]);
});

test('names the parent whom the text skipped', async () => {
  const { user } = await renderBubble();

  await user.press(getButton('5 min away'));

  expect(screen.getByText('The text skips Priya, who has no phone number.')).toBeOnTheScreen();
});

test('shows the riders’ notes', async () => {
  const { user } = await renderBubble();

  await user.press(getButton(BUBBLE_LABEL));

  expect(await screen.findByText('Booster seat')).toBeOnTheScreen();
});

test('calls a parent', async () => {
  const { user, adapters } = await renderBubble();
  await user.press(getButton(BUBBLE_LABEL));

  await user.press(await screen.findByLabelText('Call Sam'));

  expect(adapters.linkOpener.dialedPhones).toEqual(['+13125550102']);
});

test('opens the venue in the maps app', async () => {
  const { user, adapters } = await renderBubble();
  await user.press(getButton(BUBBLE_LABEL));

  await user.press(await screen.findByText('Juniper Park'));

  expect(adapters.linkOpener.mapDestinations).toEqual([{ locationText: 'Juniper Park' }]);
});

test('offers the text to a driver who is late', async () => {
  await renderBubble('2027-01-12T23:10:00Z');

  expect(getButton('Running late? · Soccer practice drop-off')).toBeOnTheScreen();
  expect(getButton('5 min away')).toBeOnTheScreen();
});
