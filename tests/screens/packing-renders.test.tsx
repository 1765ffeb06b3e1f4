import { act, screen } from '@testing-library/react-native';

import { deferReply } from '../support/deferred-reply';
import { renderPackingList } from '../support/render-packing-list';

const mockRenderedTexts: unknown[] = [];

// Every part of the screen holds a Text, so the Text renders show which parts rendered.
jest.mock('../../src/components/shared/text', () => {
  const { useContext } = jest.requireActual('react');
  const { NavigationRouteContext } = jest.requireActual('@react-navigation/native');
  const { Text } = jest.requireActual('../../src/components/shared/text');
  return {
    Text: function RecordedText(props) {
      if (useContext(NavigationRouteContext)?.name === 'PackingList') mockRenderedTexts.push(props.children);
      return <Text {...props} />;
    },
  };
});

function buildItemTexts(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) => `Item ${index + 1}`);
}

test.each([
  [10, ['Item 2', 'Pending', '9 to pack', '1 of 10']],
  [500, ['Item 2', 'Pending', '499 to pack', '1 of 500']],
])(
  'checking one of %d items renders its row and the progress header once',
  async (itemCount, expectedTexts) => {
    const { user, transport } = await renderPackingList({
      itemTexts: buildItemTexts(itemCount),
      isOnline: true,
    });
    deferReply(transport, 'PATCH /packing-items/item-1');
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    mockRenderedTexts.length = 0;

    await user.press(screen.getByLabelText('Item 2'));

    expect(mockRenderedTexts.sort()).toEqual(expectedTexts.sort());
  },
);
