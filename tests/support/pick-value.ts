import { screen, type userEvent } from '@testing-library/react-native';

import { getButton } from './render-app';

/** Opens the picker of a date or time field and enters `text` (`YYYY-MM-DD` or `HH:mm`). */
export async function pickValue(user: ReturnType<typeof userEvent.setup>, label: string, text: string) {
  await user.press(getButton(new RegExp(`^${label}`)));
  await user.paste(screen.getByLabelText(`${label} picker`), text);
}
