import { useEffect, useRef, useState } from 'react';
import { ContactSheet } from '../components/contacts/ContactSheet';
import { useOpenLink } from './useOpenLink';
import { useDevice } from './useServices';
import { useDocument } from './useSync';

// A later change to the background is unrelated to the call.
const CALL_START_TIMEOUT_MS = 60000;

/**
 * Returns `callPatient(patient)`, `logContact(patient)` and the `contactSheet` element, which the
 * caller renders. Returning from a call opens the sheet. `onLogged(patient, contactFields)` runs
 * after a save.
 */
export function useContactActions({ onLogged } = {}) {
  const { appState } = useDevice();
  const { dialNumber } = useOpenLink();
  const [sheetPatientId, setSheetPatientId] = useState(null);
  const sheetPatient = useDocument('patients', sheetPatientId);
  const pendingCallRef = useRef(null);

  useEffect(
    () =>
      appState.subscribe(status => {
        const call = pendingCallRef.current;
        // The status 'inactive' is ignored: iOS also reports it for its call confirmation.
        if (call && status === 'background') {
          call.hasStarted ||=
            Date.now() - call.dialedAt < CALL_START_TIMEOUT_MS;
        } else if (call?.hasStarted && status === 'active') {
          pendingCallRef.current = null;
          setSheetPatientId(call.patientId);
        }
      }),
    [appState],
  );

  async function callPatient(patient) {
    pendingCallRef.current = {
      patientId: patient.id,
      dialedAt: Date.now(),
      hasStarted: false,
    };
    if (!(await dialNumber(patient.phone))) {
      pendingCallRef.current = null;
    }
  }

  const contactSheet = sheetPatient && (
    <ContactSheet
      key={sheetPatient.id}
      patient={sheetPatient}
      onSaved={fields => onLogged?.(sheetPatient, fields)}
      onClose={() => setSheetPatientId(null)}
    />
  );

  return {
    callPatient,
    logContact: patient => setSheetPatientId(patient.id),
    contactSheet,
  };
}
