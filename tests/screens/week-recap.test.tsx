import { screen } from '@testing-library/react-native';

import { buildDriveSlot } from '../support/builders';
import { buildCarpoolRows, buildTakenSlot } from '../support/carpool-rows';
import { getButton, renderApp } from '../support/render-app';

function renderRecap() {
  const driveSlots = [buildTakenSlot('user-1'), buildDriveSlot({ id: 'drive-slot-2', direction: 'from' })];
  return renderApp({
    rows: buildCarpoolRows({ driveSlots }),
    route: { name: 'WeekRecap', params: undefined },
  });
}

test('shares only the user’s drives under "Mine"', async () => {
  const { user, adapters } = await renderRecap();
  await user.press(screen.getByLabelText('Mine'));

  await user.press(getButton('Share the recap'));

  expect(adapters.shareSheet.sharedTexts).toEqual([
    'My drives for Jan 11–17\n\nTue, Jan 12\n5:00 PM Soccer practice drop-off (Maya): Dana',
  ]);
});

test('offers nothing to share for an empty week', async () => {
  const { user } = await renderRecap();

  await user.press(screen.getByLabelText('Next week'));

  expect(screen.getByText('Jan 18–24')).toBeOnTheScreen();
  expect(screen.queryByText('Text the recap')).not.toBeOnTheScreen();
});
