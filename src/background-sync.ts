import { getAppServices, type AppDependencies } from './app-services';

/** The body of the background task. It needs no mounted component. */
export async function runBackgroundSync(dependencies: AppDependencies): Promise<void> {
  await getAppServices(dependencies).synchronize();
}
