import { useTranslation } from 'react-i18next';
import { selectAuditTargetName } from '../store/privacySelectors';
import { useSelector } from './useSync';

const ID_PREFIX_LENGTH = 6;

/** A deleted patient is named by the start of their id, which the patient export also shows. */
export function useAuditTargetName(entry) {
  const { t } = useTranslation();
  const name = useSelector(selectAuditTargetName, entry);
  if (entry.patientId && !name) {
    return t('auditLog.deletedPatient', {
      idPrefix: entry.patientId.slice(0, ID_PREFIX_LENGTH),
    });
  }
  return name;
}
