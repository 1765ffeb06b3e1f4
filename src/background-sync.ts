import { getAppServices, type AppDependencies } from './app-services';
import { reportDeviceLocale } from './sync/locale-reporter';

/** The body of the background task. It needs no mounted component. */
export async function runBackgroundSync(dependencies: AppDependencies): Promise<void> {
  const services = getAppServices(dependencies);
  await services.hydrateStores();
  reportDeviceLocale(services);
  await services.syncOnce();
  await services.notifications.refreshAccess();
}
