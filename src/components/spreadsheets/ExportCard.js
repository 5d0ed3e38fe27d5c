import { EXPORT_TABS } from '@nextword/domain/spreadsheets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationOptions } from '../../hooks/useLocationOptions';
import { useSelector } from '../../hooks/useSync';
import { useWorkbookExport } from '../../hooks/useWorkbookExport';
import {
  ALL_LOCATIONS,
  selectCurrentLocationId,
} from '../../store/locationSelectors';
import { selectSortedPatients } from '../../store/patientSelectors';
import { selectIsLocationLoaded } from '../../store/syncSelectors';
import { Button, Card, ChipGroup, Field, ListRow } from '../ui';

export function ExportCard({ disabled }) {
  const { t } = useTranslation();
  const locationOptions = useLocationOptions();
  const [locationId, setLocationId] = useState(
    useSelector(selectCurrentLocationId),
  );
  const [tab, setTab] = useState('waiting');
  const isLoaded = useSelector(selectIsLocationLoaded, locationId);
  const patientCount = useSelector(
    selectSortedPatients,
    locationId,
    tab,
  ).length;
  const [exportWorkbook, isExporting] = useWorkbookExport();
  const tabOptions = EXPORT_TABS.map(value => ({
    value,
    label: t(`states.${value}`),
  }));

  function exportPatients() {
    exportWorkbook('exportPatients', {
      locationId: locationId === ALL_LOCATIONS ? null : locationId,
      tab,
    });
  }

  return (
    <Card>
      <ListRow
        icon="file-export-outline"
        tone="success"
        title={t('export.title')}
        subtitle={t('export.subtitle')}
      />
      {locationOptions.length > 1 && (
        <Field label={t('fields.locationId')}>
          <ChipGroup
            options={locationOptions}
            value={locationId}
            onChange={setLocationId}
          />
        </Field>
      )}
      <Field label={t('fields.state')}>
        <ChipGroup options={tabOptions} value={tab} onChange={setTab} />
      </Field>
      <Button
        label={
          isLoaded
            ? t('export.submit', { count: patientCount })
            : t('export.title')
        }
        icon="export-variant"
        loading={isExporting}
        disabled={disabled || (isLoaded && patientCount === 0)}
        onPress={exportPatients}
      />
    </Card>
  );
}
