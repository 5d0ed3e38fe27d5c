import { TherapistDetailScreen } from './TherapistDetailScreen';
import { TherapistFormScreen } from './TherapistFormScreen';

export const THERAPIST_ROUTES = {
  TherapistDetail: TherapistDetailScreen,
  TherapistForm: TherapistFormScreen,
};
