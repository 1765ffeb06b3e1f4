import { joinCircle } from '../../src/services/api/circles';
import { updateEvent } from '../../src/services/api/events';
import { openScreen, test } from './support';
import { arrangeStandInDrive } from './support/arrange-stand-in-drive';

test('notice of a restored event', async ({ newUser, openApp, captureState }) => {
  const { event } = await arrangeStandInDrive(newUser);
  await updateEvent(newUser.send, { eventId: event.id, input: { cancelled: true } });
  await updateEvent(newUser.send, { eventId: event.id, input: { cancelled: false } });

  await captureState(await openApp(newUser), 'notice-restored', 'Still on');
});

test('notice shared with the editor', async ({ createUser, newUser, openApp, captureState }) => {
  const sam = await createUser('Sam');
  const { inviteCode } = (await newUser.listRows('circles'))[0]!;
  await joinCircle(sam.send, { input: { inviteCode } });
  const { event } = await arrangeStandInDrive(sam);
  await updateEvent(newUser.send, { eventId: event.id, input: { start: '2027-03-10T16:00:00-06:00' } });

  await captureState(await openApp(newUser), 'notice-shared', 'from you or Sam');
});

test('editor without Remove', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.marcus);
  await openScreen(page, 'stand-in-editor');

  await captureState(page, 'editor-without-remove', 'upcoming drives for another family');
});
