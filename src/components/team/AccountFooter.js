import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSession, useSessionState } from '../../hooks/useSession';
import { Column, LinkButton, Row, Text } from '../ui';

export function AccountFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const email = useSessionState(state => state.email);
  return (
    <Column>
      <Text variant="caption" color="secondaryText" align="center">
        {t('signOut.signedInAs', { email })}
      </Text>
      <Row wrap gap="xl" justify="center">
        <LinkButton
          label={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
        <LinkButton label={t('common.signOut')} onPress={session.signOut} />
      </Row>
    </Column>
  );
}
