import { createContext, useContext } from 'react';

/** Provides `{ api, device, session }`. */
export const ServicesContext = createContext(null);

export function useApi() {
  return useContext(ServicesContext).api;
}

export function useDevice() {
  return useContext(ServicesContext).device;
}
