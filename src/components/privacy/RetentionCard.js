import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import {
  selectPatientsDueForDeletion,
  selectRetentionMonths,
} from '../../store/privacySelectors';
import { selectIsLocationLoaded } from '../../store/syncSelectors';
import { MenuRow } from '../app/MenuRow';
import { ListCard } from '../ui';
import { ActionRow } from './ActionRow';
import { RetentionPeriodSheet } from './RetentionPeriodSheet';

export function RetentionCard() {
  const { t } = useTranslation();
  const isLoaded = useSelector(selectIsLocationLoaded, ALL_LOCATIONS);
  const dueCount = useSelector(selectPatientsDueForDeletion).length;
  const retentionMonths = useSelector(selectRetentionMonths);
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
          subtitle={t('retention.periodValue', { count: retentionMonths })}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <RetentionPeriodSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
