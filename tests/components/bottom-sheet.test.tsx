import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { ActionMenuSheet } from '../../src/components/shared';
import { BottomSheetProvider } from '../../src/components/shared/bottom-sheet-provider';
import { openRoute } from '../../src/navigation/navigation-ref';
import { getButton, renderApp } from '../support/render-app';

jest.useFakeTimers();

function Providers({ children }) {
  return (
    <NavigationContainer>
      <BottomSheetProvider>{children}</BottomSheetProvider>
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

test('a sheet releases the back button when another screen covers its own', async () => {
  const { user } = await renderApp({ route: { name: 'Settings' } });
  const removeBackHandler = jest.fn();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce({ remove: removeBackHandler });
  await user.press(getButton(/Time buffer/));

  await act(async () => openRoute({ name: 'Notifications' }));

  expect(removeBackHandler).toHaveBeenCalledTimes(1);
});

test('an open sheet hides the screen behind it from a screen reader', async () => {
  const { user } = await renderApp({ route: { name: 'Settings' } });

  await user.press(getButton(/Time buffer/));
  await screen.findByRole('button', { name: 'Close' });

  expect(screen.queryByRole('heading', { name: 'Settings' })).not.toBeOnTheScreen();
});

test('a closing sheet exposes the screen behind it to a screen reader', async () => {
  const { user } = await renderApp({ route: { name: 'Settings' } });
  await user.press(getButton(/Time buffer/));

  await user.press(await screen.findByRole('button', { name: 'Close' }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
