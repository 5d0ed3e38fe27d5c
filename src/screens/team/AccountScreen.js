import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/app/MenuRow';
import { ContentArea, StackLayout } from '../../components/layout';
import { DeleteAccountRow } from '../../components/privacy/DeleteAccountRow';
import { ListCard, Text } from '../../components/ui';
import { useSessionState } from '../../hooks/useSession';

/** Replaces Settings for a user without an active membership. */
export function AccountScreen() {
  const { t } = useTranslation();
  const email = useSessionState(state => state.email);
  return (
    <StackLayout title={t('account.title')}>
      <ContentArea>
        <Text color="secondaryText">{t('signOut.signedInAs', { email })}</Text>
        <ListCard>
          <MenuRow
            icon="file-document-outline"
            title={t('titles.privacyNotice')}
            routeName="PrivacyNotice"
          />
          <DeleteAccountRow />
        </ListCard>
      </ContentArea>
    </StackLayout>
  );
}
