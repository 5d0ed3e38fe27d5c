import { useTranslation } from 'react-i18next';
import { useSession, useSessionState } from '../../hooks/useSession';
import { Column, LinkButton, Text } from '../ui';

export function AccountFooter() {
  const { t } = useTranslation();
  const session = useSession();
  const email = useSessionState(state => state.email);
  return (
    <Column>
      <Text variant="caption" color="secondaryText" align="center">
        {t('invites.signedInAs', { email })}
      </Text>
      <LinkButton label={t('common.signOut')} onPress={session.signOut} />
    </Column>
  );
}
