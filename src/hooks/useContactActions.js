import { useOpenLink } from './useOpenLink';

export function useContactActions() {
  const { dialNumber } = useOpenLink();
  return { callPatient: patient => dialNumber(patient.phone) };
}
