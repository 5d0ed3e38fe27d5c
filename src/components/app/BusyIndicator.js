import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { CenteredLayout } from '../layout';
import { Column, Logo } from '../ui';

export function BusyIndicator() {
  const { t } = useTranslation();
  return (
    <CenteredLayout>
      <Column gap="xxl" align="center">
        <Logo />
        <ActivityIndicator aria-label={t('common.loading')} />
      </Column>
    </CenteredLayout>
  );
}
