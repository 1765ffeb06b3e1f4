import { registerRootComponent } from 'expo';

import { App } from './app';
import type { AppDependencies } from './app-services';
import { runBackgroundSync } from './background-sync';

/** Call once, at module scope in an entry point: a background launch runs the task and mounts nothing. */
export function registerApp(dependencies: AppDependencies): void {
  dependencies.adapters.backgroundTask.defineTask(() => runBackgroundSync(dependencies));
  registerRootComponent(() => <App {...dependencies} />);
}
