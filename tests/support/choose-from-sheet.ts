import { screen, type userEvent } from '@testing-library/react-native';

import { getButton } from './render-app';

/** Presses the button `openerName`, waits for the sheet that it opens, and presses `optionName` there. */
export async function chooseFromSheet(
  user: ReturnType<typeof userEvent.setup>,
  openerName: string | RegExp,
  optionName: string,
) {
  await user.press(getButton(openerName));
  await user.press(await screen.findByRole('button', { name: optionName }));
}
