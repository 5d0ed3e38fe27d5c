import { retentionSettingSchema } from '@nextword/domain/retention';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectPractice } from '../../store/practiceSelectors';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import { selectPatientsDueForDeletion } from '../../store/privacySelectors';
import { selectIsLocationLoaded } from '../../store/syncSelectors';
import { MenuRow } from '../app/MenuRow';
import { SettingSheet } from '../settings/SettingSheet';
import { ListCard } from '../ui';
import { ActionRow } from './ActionRow';

export function RetentionCard() {
  const { t } = useTranslation();
  const isLoaded = useSelector(selectIsLocationLoaded, ALL_LOCATIONS);
  const dueCount = useSelector(selectPatientsDueForDeletion).length;
  const practice = useSelector(selectPractice);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListCard>
        <MenuRow
          icon="delete-clock-outline"
          tone={dueCount > 0 ? 'warning' : 'primary'}
          title={t('retention.review')}
          subtitle={
            isLoaded
              ? t('retention.dueCount', { count: dueCount })
              : t('common.loading')
          }
          routeName="RetentionReview"
        />
        <ActionRow
          icon="calendar-clock-outline"
          title={t('retention.period')}
          subtitle={t('retention.periodValue', {
            count: practice.retentionMonths,
          })}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <SettingSheet
          title={t('retention.period')}
          collectionName="practices"
          document={practice}
          schema={retentionSettingSchema}
          name="retentionMonths"
          type="integer"
          label={t('fields.retentionMonths')}
          hint={t('retention.periodHint')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
