jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer gives a view no native tag, and the bottom sheet warns about a scroll view without one.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// The mock replaces requestAnimationFrame on load. A lazy import would do so in the middle of the first test.
jest.requireMock('react-native-worklets');
