import { useTranslation } from 'react-i18next';
import { RecordGoneLayout } from '../../components/layout';
import { PrescriptionForm } from '../../components/prescriptions/PrescriptionForm';
import { useDocument } from '../../hooks/useSync';

/** Edits the route's `prescriptionId`, or adds a prescription for its `patientId`. */
export function PrescriptionFormScreen({ route }) {
  const { patientId, prescriptionId } = route.params;
  const { t } = useTranslation();
  const patient = useDocument('patients', patientId);
  const prescription = useDocument('prescriptions', prescriptionId);
  const title = t(
    prescriptionId ? 'prescriptionForm.editTitle' : 'prescriptionForm.addTitle',
  );

  if (!patient || (prescriptionId && !prescription)) {
    return <RecordGoneLayout title={title} />;
  }
  return (
    <PrescriptionForm
      title={title}
      patient={patient}
      prescription={prescription}
    />
  );
}
