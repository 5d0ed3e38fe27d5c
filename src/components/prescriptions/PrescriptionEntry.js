import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrescriptionText } from '../../hooks/usePrescriptionText';
import { DeleteRecordDialog } from '../patients/DeleteRecordDialog';
import { PrescriptionMenu } from './PrescriptionMenu';
import { PrescriptionRow } from './PrescriptionRow';

/** A prescription's row with its menu. */
export function PrescriptionEntry({ prescription }) {
  const { t } = useTranslation();
  const { title } = usePrescriptionText(prescription);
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
          title={t('prescriptions.deleteTitle')}
          message={t('prescriptions.deleteMessage', { title })}
          successMessage={t('prescriptions.deleted')}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
