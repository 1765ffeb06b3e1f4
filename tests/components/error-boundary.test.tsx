import { render, screen, userEvent } from '@testing-library/react-native';

import { Text } from '../../src/components/shared';
import { ErrorBoundary } from '../../src/components/shared/error-boundary';

jest.useFakeTimers();

test('Retry mounts a tree that failed to render again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('render Content: shouldThrow=true');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary onError={jest.fn()}>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
