import { useTranslation } from 'react-i18next';
import { useSelector, useSync } from '../../hooks/useSync';
import { selectSyncProblem } from '../../store/syncSelectors';
import { Button, StatusMessage } from '../ui';
import { SYNC_PROBLEM_APPEARANCE } from './syncProblemAppearance';

export function FirstSyncError() {
  const { t } = useTranslation();
  const sync = useSync();
  const problem = useSelector(selectSyncProblem);
  return (
    <StatusMessage
      {...SYNC_PROBLEM_APPEARANCE[problem]}
      title={t(`firstSync.errorTitles.${problem}`)}
      message={t(
        problem === 'offline'
          ? 'firstSync.offlineMessage'
          : `syncStatus.advice.${problem}`,
      )}
    >
      <Button label={t('common.retry')} onPress={sync.reconnect} />
    </StatusMessage>
  );
}
