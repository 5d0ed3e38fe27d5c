import { useTranslation } from 'react-i18next';
import { formatError } from '../../utils/errorText';
import { Button, PlaceholderList, StatusMessage, Text } from '../ui';

/** Shows what follows the loaded entries. `auditLog` is the result of useAuditEntries. */
export function AuditLogFooter({ auditLog, isFiltered }) {
  const { t } = useTranslation();
  const { entries, nextPageToken, isLoading, error, loadNextPage } = auditLog;

  if (isLoading) {
    return <PlaceholderList count={entries.length > 0 ? 1 : 5} />;
  }
  if (error) {
    return (
      <StatusMessage
        icon="cloud-off-outline"
        tone="neutral"
        title={t('auditLog.errorTitle')}
        message={formatError(t, error)}
      >
        <Button label={t('common.retry')} onPress={loadNextPage} />
      </StatusMessage>
    );
  }
  if (entries.length === 0) {
    return (
      <StatusMessage
        icon="history"
        title={t('auditLog.emptyTitle')}
        message={t(
          isFiltered ? 'auditLog.noMatchMessage' : 'auditLog.emptyMessage',
        )}
      />
    );
  }
  return nextPageToken ? (
    <Button
      variant="tonal"
      label={t('auditLog.showOlder')}
      onPress={loadNextPage}
    />
  ) : (
    <Text variant="caption" color="secondaryText" align="center">
      {t('auditLog.entryCount', { count: entries.length })}
    </Text>
  );
}
