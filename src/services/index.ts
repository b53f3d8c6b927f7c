import { createContext, useContext } from 'react';
import type { BrowserServices } from './browser';
import type { CoreServices } from './core';
import type { FilesServices } from './files';
import type { PhoneShareServices } from './phone-share';

/** Everything that the platform provides. The entry point passes it to `App`. */
export type Services = CoreServices &
  FilesServices &
  PhoneShareServices &
  BrowserServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called inside ServicesContext');
  }
  return services;
}
