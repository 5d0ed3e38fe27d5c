import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument } from '../../hooks/useSync';
import { useWorkbookExport } from '../../hooks/useWorkbookExport';
import { MenuRow } from '../app/MenuRow';
import { ListCard } from '../ui';
import { DeletePatientDialog } from './DeletePatientDialog';
import { PatientPickerRow } from './PatientPickerRow';

export function PatientRequestsCard() {
  const { t } = useTranslation();
  const [exportWorkbook, isExporting] = useWorkbookExport();
  const [idToDelete, setIdToDelete] = useState(null);
  const patientToDelete = useDocument('patients', idToDelete);

  return (
    <>
      <ListCard>
        <PatientPickerRow
          icon="export-variant"
          title={t('dataProtection.accessRequest')}
          subtitle={t('dataProtection.accessRequestHint')}
          loading={isExporting}
          onSelect={patient =>
            exportWorkbook('exportPatientData', { patientId: patient.id })
          }
        />
        <PatientPickerRow
          icon="delete-outline"
          title={t('dataProtection.erasureRequest')}
          subtitle={t('dataProtection.erasureRequestHint')}
          onSelect={patient => setIdToDelete(patient.id)}
        />
        <MenuRow
          icon="history"
          title={t('titles.auditLog')}
          subtitle={t('dataProtection.auditLogHint')}
          routeName="AuditLog"
        />
      </ListCard>
      {patientToDelete && (
        <DeletePatientDialog
          patient={patientToDelete}
          onClose={() => setIdToDelete(null)}
        />
      )}
    </>
  );
}
