import { newPracticeSchema } from '@nextword/domain/signInSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSelector } from '../../hooks/useSync';
import { selectPractice } from '../../store/practiceSelectors';
import { formatTimeZone } from '../../utils/timeZones';
import { MenuRow } from '../app/MenuRow';
import { SettingSheet } from '../settings/SettingSheet';
import { GroupLabel, ListCard, ListRow } from '../ui';

const nameSchema = z.object({ name: newPracticeSchema.shape.practiceName });

export function PracticeSettingsCard() {
  const { t } = useTranslation();
  const practice = useSelector(selectPractice);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <GroupLabel>{t('more.practice')}</GroupLabel>
      <ListCard>
        <ListRow
          showChevron
          icon="domain"
          title={t('createPractice.practiceName')}
          subtitle={practice.name}
          onPress={() => setIsSheetOpen(true)}
        />
        <MenuRow
          icon="earth"
          title={t('timeZone.title')}
          subtitle={formatTimeZone(practice.timeZone)}
          routeName="TimeZone"
        />
      </ListCard>
      {isSheetOpen && (
        <SettingSheet
          title={t('renamePractice.title')}
          collectionName="practices"
          document={practice}
          schema={nameSchema}
          name="name"
          type="name"
          label={t('createPractice.practiceName')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
