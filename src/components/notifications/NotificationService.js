import { EVENT_KINDS } from '@nextword/domain/notificationEvents';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAlertReconciler } from '../../hooks/useAlertReconciler';
import { useDevice } from '../../hooks/useServices';
import { useSelector, useSync } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';
import {
  requestPermission,
  selectShouldRequestPermission,
} from '../../notifications/permission';

function useChannels(notifications) {
  const { t } = useTranslation();
  useEffect(() => {
    notifications.createChannels(
      EVENT_KINDS.map(id => ({ id, name: t(`notificationKinds.${id}.title`) })),
    );
  }, [notifications, t]);
}

function usePermissionRequest(notifications) {
  const sync = useSync();
  const { showError } = useToast();
  const shouldRequest = useSelector(selectShouldRequestPermission);
  const showDialog = useEffectEvent(() =>
    requestPermission({ sync, notifications }).catch(showError),
  );
  useEffect(() => {
    if (shouldRequest) {
      showDialog();
    }
  }, [shouldRequest]);
}

function usePressNavigation({ store }) {
  // Outside a screen, this is the ref of the navigation container.
  const navigation = useNavigation();
  const patientId = useStore(store, state => state.pressedPatientId);
  useEffect(() => {
    if (patientId === null) {
      return;
    }
    store.setState({ pressedPatientId: null });
    // A cold start can report one press twice. Pushing keeps an open form underneath.
    const { name, params } = navigation.getCurrentRoute();
    if (name !== 'PatientDetail' || params.patientId !== patientId) {
      navigation.dispatch(StackActions.push('PatientDetail', { patientId }));
    }
  }, [navigation, patientId, store]);
}

/** Runs the notifications of an active member. It must be inside the NavigationContainer. */
export function NotificationService() {
  const { notifications } = useDevice();
  useChannels(notifications);
  usePermissionRequest(notifications);
  usePressNavigation(notifications);
  useAlertReconciler();
  return null;
}
