import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { ActionMenuSheet } from '../../src/components/shared';

jest.useFakeTimers();

function Providers({ children }) {
  return (
    <NavigationContainer>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}

async function renderOpenMenu() {
  const calls = [];
  const actions = [{ label: 'Rename', icon: 'create-outline', onPress: () => calls.push('rename') }] as const;
  const menuProps = { title: 'List', actions, onClose: () => calls.push('close') };
  render(<ActionMenuSheet isOpen={false} {...menuProps} />, { wrapper: Providers });
  screen.rerender(<ActionMenuSheet isOpen {...menuProps} />);
  await screen.findByText('Rename');
  return calls;
}

test('a menu closes before it runs the chosen action', async () => {
  const calls = await renderOpenMenu();

  await userEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(calls).toEqual(['close', 'rename']);
});

test('opening a sheet closes the keyboard, which would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderOpenMenu();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the hardware back button closes the sheet instead of the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const calls = await renderOpenMenu();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(calls).toEqual(['close']);
});
