import { Alert } from 'react-native';

import { dialogs } from '../../src/services/device/expo/dialogs';

const options = { title: 'Delete event?', confirmLabel: 'Delete' };

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons.find(({ text }) => text === label).onPress());

  expect(await dialogs.confirm(options)).toBe(expected);
});

test("dismissing with Android's back button resolves to false", async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, { onDismiss }) => onDismiss());

  expect(await dialogs.confirm(options)).toBe(false);
});
