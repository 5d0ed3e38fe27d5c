import { PatientDetailScreen } from './PatientDetailScreen';
import { PatientFormScreen } from './PatientFormScreen';

export const PATIENT_ROUTES = {
  PatientDetail: PatientDetailScreen,
  PatientForm: PatientFormScreen,
};
