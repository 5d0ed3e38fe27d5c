import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkbookPicker } from '../../hooks/useWorkbookPicker';
import { formatError } from '../../utils/errorText';
import { Button, StatusMessage } from '../ui';

const RETRYABLE_CODES = ['network', 'offline', 'server_error'];

export function ImportFileError({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pickWorkbook, isPicking] = useWorkbookPicker(file =>
    navigation.replace('Import', { file }),
  );
  const isRetryable = RETRYABLE_CODES.includes(error.code);
  return (
    <StatusMessage
      icon={isRetryable ? 'cloud-off-outline' : 'file-alert-outline'}
      tone="error"
      title={t(
        isRetryable ? 'importPreview.notChecked' : 'importPreview.refused',
      )}
      message={formatError(t, error)}
    >
      {isRetryable ? (
        <Button label={t('common.retry')} onPress={onRetry} />
      ) : (
        <Button
          label={t('import.chooseAnotherFile')}
          loading={isPicking}
          onPress={pickWorkbook}
        />
      )}
    </StatusMessage>
  );
}
