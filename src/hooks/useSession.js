import { useContext } from 'react';
import { useStore } from 'zustand';
import { ServicesContext } from './useServices';

export function useSession() {
  return useContext(ServicesContext).session;
}

export function useSessionState(selector) {
  return useStore(useSession().store, selector);
}
