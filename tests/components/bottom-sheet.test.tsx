import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ActionMenuSheet } from '../../src/components/shared';

jest.useFakeTimers();

async function renderOpenMenu() {
  const calls = [];
  const actions = [{ label: 'Rename', icon: 'create-outline', onPress: () => calls.push('rename') }] as const;
  render(<ActionMenuSheet isOpen title="List" actions={actions} onClose={() => calls.push('close')} />, {
    wrapper: BottomSheetModalProvider,
  });
  await screen.findByText('Rename');
  return calls;
}

test('a menu closes before it runs the chosen action', async () => {
  const calls = await renderOpenMenu();

  await userEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(calls).toEqual(['close', 'rename']);
});

test('the hardware back button closes the sheet instead of the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const calls = await renderOpenMenu();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(calls).toEqual(['close']);
});
