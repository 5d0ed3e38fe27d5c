import { useTranslation } from 'react-i18next';
import { MenuRow } from '../app/MenuRow';
import { GroupLabel, ListCard } from '../ui';
import { AppLockRow } from './AppLockRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { ExportMyDataRow } from './ExportMyDataRow';

export function PrivacySettings() {
  const { t } = useTranslation();
  return (
    <>
      <GroupLabel>{t('dataProtection.myPrivacy')}</GroupLabel>
      <ListCard>
        <AppLockRow />
        <ExportMyDataRow />
        <MenuRow
          icon="file-document-outline"
          title={t('titles.privacyNotice')}
          routeName="PrivacyNotice"
        />
        <DeleteAccountRow />
      </ListCard>
    </>
  );
}
