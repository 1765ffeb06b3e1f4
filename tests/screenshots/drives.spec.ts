import { arrangeCircle, arrangeEvent, arrangeKid } from '../e2e/support';
import {
  closeSheet,
  openScreen,
  pressBack,
  pressButton,
  pressSheetButton,
  selectOption,
  test,
} from './support';

test('sheets @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.practice.id}` });
  await page.getByText('You’re driving').waitFor();
  await pressButton(page, 'Assign:');
  await captureState(page, 'assign-sheet', 'Who’s driving?');
  await closeSheet(page);

  await pressButton(page, 'More:');
  await captureState(page, 'menu-sheet', 'Riders and parents');

  await pressSheetButton(page, 'Riders and parents');
  await captureState(page, 'contacts-sheet', '555-0163');
});

test('riders @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.practice.id}` });
  await pressButton(page, 'Edit riders');
  await captureState(page, 'riders', 'Add a car');

  await pressButton(page, 'Move Maya');
  await captureState(page, 'move-rider-sheet', 'Not riding');
});

test('adding a rider', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openScreen(page, 'riders');
  await pressButton(page, 'Add a rider');
  await captureState(page, 'add-rider-sheet', 'Leo');
});

test('no rider, and no ride needed', async ({ createUser, openApp, captureState }) => {
  const dana = await createUser('Dana Rivera');
  const { event } = await arrangeEvent(dana, await arrangeKid(dana, await arrangeCircle(dana)), {
    start: '2027-03-10T17:00:00-06:00',
    end: '2027-03-10T18:30:00-06:00',
    recurrenceRule: { weekdays: [3], until: '2027-05-26' },
  });
  const page = await openApp(dana, { path: `/events/${event.id}` });
  await pressButton(page, 'Edit riders');
  await pressButton(page, 'Move Maya');
  await pressSheetButton(page, 'Not riding');
  await selectOption(page, 'Pick-up');
  await page.getByRole('switch').click();
  await captureState(page, 'riders-no-ride', '11 later events');

  await pressButton(page, '11 later events');
  await pressBack(page);
  await captureState(page, 'empty-car', 'No riders');
});

test('unconfirmed stand-in @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.mathClub.id}` });
  await captureState(page, 'unconfirmed', 'Edit riders');
});

test('asking for cover @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.practice.id}` });
  await page.getByText('You’re driving').waitFor();
  await pressButton(page, 'Ask for cover');
  await pressButton(page, 'Change drive');
  await captureState(page, 'cover-drive-sheet', 'Your next two weeks');
  await closeSheet(page);

  await selectOption(page, 'Choose people');
  await captureState(page, 'cover-form', 'Send request');
});

test('asked for cover @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.swimLesson.id}` });
  await captureState(page, 'cover-requested', 'Edit riders');

  await pressButton(page, /cover/i);
  await captureState(page, 'cover-status', 'Who was asked');
});
