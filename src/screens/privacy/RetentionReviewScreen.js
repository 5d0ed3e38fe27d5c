import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AdminOnly,
  ContentArea,
  ContentList,
  StackLayout,
} from '../../components/layout';
import { DeleteDuePatientsDialog } from '../../components/privacy/DeleteDuePatientsDialog';
import { DuePatientRow } from '../../components/privacy/DuePatientRow';
import { FirstSyncBoundary } from '../../components/sync/FirstSyncBoundary';
import {
  Button,
  Card,
  CheckboxRow,
  StatusMessage,
  Text,
} from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import {
  selectPatientsDueForDeletion,
  selectRetentionMonths,
} from '../../store/privacySelectors';

export function RetentionReviewScreen() {
  const { t } = useTranslation();
  const patients = useSelector(selectPatientsDueForDeletion);
  const retentionMonths = useSelector(selectRetentionMonths);
  const [checkedIds, setCheckedIds] = useState([]);
  // A copy of the selection, which itself shrinks while the deletion runs.
  const [idsToDelete, setIdsToDelete] = useState(null);
  const dueIds = patients.map(patient => patient.id);
  const selectedIds = intersection(dueIds, checkedIds);

  const header = (
    <Card gap="xs" title={t('retention.dueCount', { count: patients.length })}>
      <Text color="secondaryText">
        {t('retention.explanation', { count: retentionMonths })}
      </Text>
      <CheckboxRow
        label={t('retention.selectAll')}
        checked={selectedIds.length === dueIds.length}
        onChange={isChecked => setCheckedIds(isChecked ? dueIds : [])}
      />
    </Card>
  );
  const footer = selectedIds.length > 0 && (
    <Button
      variant="destructive"
      label={t('retention.deleteSelected', { count: selectedIds.length })}
      onPress={() => setIdsToDelete(selectedIds)}
    />
  );

  return (
    <AdminOnly title={t('retention.review')}>
      <StackLayout title={t('retention.review')} footer={footer}>
        <FirstSyncBoundary locationId={ALL_LOCATIONS}>
          {patients.length > 0 ? (
            <ContentList
              data={patients}
              header={header}
              renderItem={({ item: patient }) => (
                <DuePatientRow
                  patient={patient}
                  selected={selectedIds.includes(patient.id)}
                  onToggle={() => setCheckedIds(ids => xor(ids, [patient.id]))}
                />
              )}
            />
          ) : (
            <ContentArea>
              <StatusMessage
                icon="check-circle-outline"
                tone="success"
                title={t('retention.dueCount', { count: 0 })}
                message={t('retention.explanation', { count: retentionMonths })}
              />
            </ContentArea>
          )}
        </FirstSyncBoundary>
        {idsToDelete && (
          <DeleteDuePatientsDialog
            patientIds={idsToDelete}
            onClose={() => setIdsToDelete(null)}
          />
        )}
      </StackLayout>
    </AdminOnly>
  );
}
