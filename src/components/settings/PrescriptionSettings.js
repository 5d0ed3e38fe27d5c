import { expiryWindowSchema } from '@nextword/domain/settingsSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectIsAdmin, selectPractice } from '../../store/practiceSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { GroupLabel, ListCard, ListRow } from '../ui';
import { SettingSheet } from './SettingSheet';

export function PrescriptionSettings() {
  const { t } = useTranslation();
  const practice = useSelector(selectPractice);
  const isAdmin = useSelector(selectIsAdmin);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <GroupLabel>{t('settings.prescriptions')}</GroupLabel>
      <ListCard>
        <ListRow
          icon="calendar-alert-outline"
          title={t('expiryWindow.title')}
          subtitle={joinDetails(
            t('expiryWindow.value', { count: practice.expiryWarnDays }),
            !isAdmin && t('expiryWindow.setByAdmin'),
          )}
          showChevron={isAdmin}
          onPress={isAdmin ? () => setIsSheetOpen(true) : undefined}
        />
      </ListCard>
      {isSheetOpen && (
        <SettingSheet
          title={t('expiryWindow.title')}
          collectionName="practices"
          document={practice}
          schema={expiryWindowSchema}
          name="expiryWarnDays"
          type="integer"
          label={t('fields.expiryWarnDays')}
          hint={t('expiryWindow.hint')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
