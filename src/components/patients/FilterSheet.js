import { PRIORITIES } from '@nextword/domain/constants';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Field, Row, Sheet, SwitchRow } from '../ui';

const PRESCRIPTION_STATUSES = ['expiring', 'expired'];

export function FilterSheet({ filter, rowCount, onChangeFilter, onClose }) {
  const { t } = useTranslation();
  const isArchiveShown = filter.tab === 'archived';

  function resetFilter() {
    onChangeFilter({
      priorities: [],
      prescriptionStatuses: [],
      tab: isArchiveShown ? 'all' : filter.tab,
    });
  }

  return (
    <Sheet
      title={t('waitingList.filter', { count: 0 })}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            fill
            variant="neutral"
            label={t('waitingList.resetFilter')}
            onPress={resetFilter}
          />
          <Button
            fill
            label={t('waitingList.showResults', { count: rowCount })}
            onPress={onClose}
          />
        </Row>
      }
    >
      <Field label={t('fields.priority')}>
        <ChipGroup
          multiple
          options={PRIORITIES.map(value => ({
            value,
            label: t(`priorities.${value}`),
          }))}
          value={filter.priorities}
          onChange={priorities => onChangeFilter({ priorities })}
        />
      </Field>
      <Field label={t('waitingList.prescription')}>
        <ChipGroup
          multiple
          options={PRESCRIPTION_STATUSES.map(value => ({
            value,
            label: t(`prescriptionStatus.${value}`),
          }))}
          value={filter.prescriptionStatuses}
          onChange={prescriptionStatuses =>
            onChangeFilter({ prescriptionStatuses })
          }
        />
      </Field>
      <SwitchRow
        icon="archive-outline"
        tone="neutral"
        title={t('waitingList.showArchive')}
        value={isArchiveShown}
        onChange={isOn => onChangeFilter({ tab: isOn ? 'archived' : 'all' })}
      />
    </Sheet>
  );
}
