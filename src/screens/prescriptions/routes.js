import { PrescriptionFormScreen } from './PrescriptionFormScreen';

export const PRESCRIPTION_ROUTES = {
  PrescriptionForm: PrescriptionFormScreen,
};
