import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderApp } from '../support/render-app';

/** Returns the offsets that the press scrolls to. */
async function pressTab(name: string, { activeTab }: { activeTab: 'Hub' | 'Calendar' }) {
  const { user } = await renderApp({ route: { name: 'Tabs', params: { screen: activeTab } } });
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await user.press(screen.getByRole('tab', { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));

  return scrollTo.mock.calls.map(([options]) => options.y);
}

test.each(['Hub', 'Calendar'] as const)('pressing the active %s tab scrolls it to the top', async (name) => {
  expect(await pressTab(name, { activeTab: name })).toEqual([0]);
});

test('pressing another tab keeps its scroll position', async () => {
  expect(await pressTab('Hub', { activeTab: 'Calendar' })).toEqual([]);
});
