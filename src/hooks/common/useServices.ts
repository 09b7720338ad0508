import { createContext, useContext } from 'react';

import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
