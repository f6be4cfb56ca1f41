import { createContext, useContext } from 'react';

import type { AppServices } from '../services/AppServices';
import type { UserServices } from '../services/UserServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices was called outside AppServicesContext');
  return services;
}

export function useUserServices(): UserServices {
  const services = useContext(UserServicesContext);
  if (!services) throw new Error('useUserServices was called outside UserServicesContext');
  return services;
}
