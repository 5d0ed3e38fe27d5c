import { useTranslation } from 'react-i18next';
import { AdminOnly } from '../../components/layout';
import { AuditLog } from '../../components/privacy/AuditLog';

export function AuditLogScreen({ route }) {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('titles.auditLog')}>
      <AuditLog initialPatientId={route.params?.patientId} />
    </AdminOnly>
  );
}
