import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { DeleteRecordDialog } from '../patients/DeleteRecordDialog';
import { PrescriptionMenu } from './PrescriptionMenu';
import { PrescriptionRow } from './PrescriptionRow';

/** A prescription's row with its menu. */
export function PrescriptionEntry({ prescription }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [overlayName, setOverlayName] = useState(null);
  const closeOverlay = () => setOverlayName(null);
  return (
    <>
      <PrescriptionRow
        prescription={prescription}
        testID="prescription-row"
        onPress={() => setOverlayName('menu')}
      />
      {overlayName === 'menu' && (
        <PrescriptionMenu
          prescription={prescription}
          onDelete={() => setOverlayName('delete')}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'delete' && (
        <DeleteRecordDialog
          document={prescription}
          functionName="deletePrescription"
          input={{ prescriptionId: prescription.id }}
          title={t('prescriptions.deleteTitle', {
            date: formatDate(prescription.issueDate),
          })}
          message={t('prescriptions.deleteMessage')}
          successMessage={t('prescriptions.deleted')}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
