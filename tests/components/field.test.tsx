import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Field } from '../../src/components/shared';

test('announces an error to screen readers when it appears', async () => {
  const { rerender } = render(<Field label="Name" />);

  rerender(<Field label="Name" error="Enter a name." />);
  await screen.findByRole('alert');

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Enter a name.']]);
});
