import { useTranslation } from 'react-i18next';
import { CenteredLayout } from '../layout';
import { Button, StatusMessage } from '../ui';

export function CrashMessage({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <CenteredLayout>
      <StatusMessage
        icon="alert-circle-outline"
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </StatusMessage>
    </CenteredLayout>
  );
}
