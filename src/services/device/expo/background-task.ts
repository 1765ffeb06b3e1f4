import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTask } from '../runtime';

const TASK_NAME = 'thirdrow-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  defineTask: (runTask) =>
    TaskManager.defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
