import { AppState } from 'react-native';

import { appLifecycle } from '../../src/services/device/expo/app-lifecycle';

function getReportedStates(statuses) {
  const states = [];
  appLifecycle.subscribe((isForeground) => states.push(isForeground));
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;
  statuses.forEach((status) => emitStatus(status));
  return states;
}

test('reports leaving and resuming once each', () => {
  expect(getReportedStates(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('stays in the foreground under a system prompt', () => {
  expect(getReportedStates(['inactive', 'active'])).toEqual([]);
});
