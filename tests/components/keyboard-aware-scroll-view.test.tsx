import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { KeyboardAwareScrollView } from '../../src/components/shared/keyboard-aware-scroll-view';

function setViewportHeight(height: number) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

/** Renders a viewport of 700, whose focused input is 100 tall. */
function renderForm({ inputTop }) {
  const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(false);
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 100) });
  render(<KeyboardAwareScrollView testID="form" />);
  setViewportHeight(700);

  function showKeyboard() {
    isVisible.mockReturnValue(true);
    const [, handleKeyboardDidShow] = addListener.mock.lastCall;
    handleKeyboardDidShow();
  }
  return { showKeyboard, scrollTo: jest.mocked(ScrollView.prototype.scrollTo).mockClear() };
}

test('reveals a covered input when the view is shortened before the keyboard shows', () => {
  const { showKeyboard, scrollTo } = renderForm({ inputTop: 500 });

  setViewportHeight(400);
  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 256 }]]);
});

test('reveals a covered input when the view is shortened after the keyboard shows', () => {
  const { showKeyboard, scrollTo } = renderForm({ inputTop: 500 });

  showKeyboard();
  setViewportHeight(400);

  expect(scrollTo.mock.calls).toEqual([[{ y: 256 }]]);
});

test('does not move an input that the user has scrolled into view', () => {
  const { showKeyboard, scrollTo } = renderForm({ inputTop: 500 });
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 300 } } });

  setViewportHeight(400);
  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
