import { defineTask } from 'expo-task-manager';

import { backgroundTask } from '../../src/services/device/expo/background-task';

jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 'success', Failed: 'failed' } }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('Network error'))],
])('reports %s to the system', async (expected, runTask) => {
  backgroundTask.defineTask(runTask);

  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  expect(await executeTask()).toBe(expected);
});
