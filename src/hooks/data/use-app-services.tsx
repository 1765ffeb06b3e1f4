import { createContext, useContext, type ReactNode } from 'react';
import type { AppServices } from '../../app-services';

const AppServicesContext = createContext<AppServices | null>(null);

interface AppServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function AppServicesProvider({ services, children }: AppServicesProviderProps): ReactNode {
  return <AppServicesContext value={services}>{children}</AppServicesContext>;
}

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices: no AppServicesProvider above this component');
  return services;
}
