import { screen } from '@testing-library/react-native';

import type { StandInNotice } from '../../src/services/api/types';
import { buildStandInNotice } from '../support/builders';
import { buildCarpoolRows } from '../support/carpool-rows';
import { renderApp } from '../support/render-app';

/** Maya's open drop-off is today at 23:00 UTC. */
function renderNotice(overrides: Partial<StandInNotice>, now?: string) {
  return renderApp({ rows: buildCarpoolRows({ standInNotices: [buildStandInNotice(overrides)] }), now });
}

function listCardButtons() {
  return screen.getAllByText(/^(Send the text|Take it)$/).map(({ props }) => props.children);
}

test('shows the notice to the member who made the edit, and names the assigner', async () => {
  await renderNotice({ userId: 'user-2', sharedWithUserIds: ['user-1'] });

  expect(screen.getByText('They only hear about this from you or Sam')).toBeOnTheScreen();
});

test('hides a notice whose last drive is over', async () => {
  await renderNotice({ dueAt: '2027-01-12T13:00:00Z', expiresAt: '2027-01-12T14:00:00Z' });

  expect(screen.queryByText('Tell Grandma Jo')).not.toBeOnTheScreen();
});

test('shows a stored notice that has no times', async () => {
  await renderNotice({ dueAt: undefined, expiresAt: undefined, sharedWithUserIds: undefined });

  expect(screen.getByText('Tell Grandma Jo')).toBeOnTheScreen();
});

test.each([
  ['2027-01-12T22:00:00Z', ['Send the text', 'Take it']],
  ['2027-01-19T22:00:00Z', ['Take it', 'Send the text']],
])('orders a notice that is due at %s by that time', async (dueAt, expectedButtons) => {
  await renderNotice({ dueAt, expiresAt: '2027-01-19T23:00:00Z' });

  expect(listCardButtons()).toEqual(expectedButtons);
});

test('puts an overdue ride before a notice whose first drive has passed', async () => {
  await renderNotice(
    { dueAt: '2027-01-05T22:00:00Z', expiresAt: '2027-01-19T23:00:00Z' },
    '2027-01-12T23:10:00Z',
  );

  expect(listCardButtons()).toEqual(['Take it', 'Send the text']);
});
