import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivity } from '../../src/services/device/expo/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

function getReportedStates(reachabilityValues) {
  const states = [];
  createConnectivity('https://api.example.com').subscribe((isOnline) => states.push(isOnline));
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  reachabilityValues.forEach((isInternetReachable) => emitState({ isInternetReachable }));
  return states;
}

test.each(['https://api.example.com', 'https://api.example.com/'])('probes /healthz of %s', (apiUrl) => {
  createConnectivity(apiUrl);

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/healthz',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

test('reports nothing while the first probe is in flight', () => {
  expect(getReportedStates([undefined, null])).toEqual([]);
});

test('probes again when the app resumes', () => {
  createConnectivity('https://api.example.com');
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitStatus('background');
  emitStatus('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('reports each change once', () => {
  expect(getReportedStates([true, true, false, null, false, true])).toEqual([true, false, true]);
});
