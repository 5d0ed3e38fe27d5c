import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createAlertReconciler } from '../notifications/createAlertReconciler';
import { selectEventsById } from '../notifications/eventSelectors';
import { useDeferredSelector } from './useDeferredSelector';
import { usePushMessages } from './usePushMessages';
import { useDevice } from './useServices';
import { useSelector, useSync } from './useSync';

/** Reconciles the alerts when the events, the messages or the permissions change, and each minute. */
export function useAlertReconciler() {
  const sync = useSync();
  const { notifications } = useDevice();
  const { store } = notifications;
  const isGranted = useStore(store, state => state.isPermissionGranted);
  const isExactAlarmDenied = useStore(store, state => state.isExactAlarmDenied);
  const events = useDeferredSelector(selectEventsById);
  const now = useSelector(state => state.now);
  const messages = usePushMessages(isGranted);
  const reconcileAlerts = useMemo(
    () => createAlertReconciler({ sync, notifications }),
    [sync, notifications],
  );

  useEffect(() => {
    if (isGranted) {
      const controller = new AbortController();
      reconcileAlerts(messages, controller.signal);
      return () => controller.abort();
    }
  }, [reconcileAlerts, isGranted, isExactAlarmDenied, events, messages, now]);
}
