import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectPractice } from '../../store/practiceSelectors';
import { formatTimeZone } from '../../utils/timeZones';
import { MenuRow } from '../app/MenuRow';
import { GroupLabel, ListCard, ListRow } from '../ui';
import { PracticeNameSheet } from './PracticeNameSheet';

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
        <PracticeNameSheet
          practice={practice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
