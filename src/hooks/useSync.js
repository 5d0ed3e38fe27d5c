import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectDocument } from '../store/documentSelectors';
import { selectCalendar } from '../store/practiceSelectors';

/** Provides the result of startSync to the screens of an active member. */
export const SyncContext = createContext(null);

export function useSync() {
  return useContext(SyncContext);
}

/** Returns `selector(state, ...args)`, which must be the same value for the same state. */
export function useSelector(selector, ...args) {
  return useStore(useSync().store, state => selector(state, ...args));
}

/** For a selector that builds a small object or list: renders again only when an entry changes. */
export function useShallowSelector(selector, ...args) {
  return useSelector(useShallow(state => selector(state, ...args)));
}

/** Returns a patient, prescription, contact or therapist, or undefined. */
export function useDocument(collectionName, id) {
  return useSelector(selectDocument, collectionName, id);
}

/** Returns `{ today, timeZone, expiryWarnDays }` of the practice. */
export function useCalendar() {
  return useSelector(selectCalendar);
}
