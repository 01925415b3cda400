import { createContext, use } from 'react';

import type { PhotoLibraryCapabilities } from '../services/PhotoLibrary';
import type { Services } from '../services/Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor.');
  return services;
}

export function useCapabilities(): PhotoLibraryCapabilities {
  return useServices().photoLibrary.capabilities;
}
