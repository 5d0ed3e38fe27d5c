import { getCalendarDate } from '@nextword/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCalendar, useSelector } from '../../hooks/useSync';
import { selectPreference } from '../../store/practiceSelectors';
import {
  selectSyncProblem,
  selectUnsentCount,
} from '../../store/syncSelectors';
import { spacing, useColors } from '../../theme';
import { useContentPadding } from '../layout/ContentArea';
import { Icon, Row, Text } from '../ui';
import { SYNC_PROBLEM_APPEARANCE } from './syncProblemAppearance';

export function SyncStatusBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const { paddingHorizontal } = useContentPadding();
  const { today, timeZone } = useCalendar();
  const { formatTime, formatTimestampDate } = useDateFormatter();
  const problem = useSelector(selectSyncProblem);
  const unsentCount = useSelector(selectUnsentCount);
  const lastSyncedAt = useSelector(selectPreference, 'lastSyncedAt');

  if (!problem) {
    return null;
  }
  const { icon, tone } = SYNC_PROBLEM_APPEARANCE[problem];

  function describeLastSync() {
    const isToday = getCalendarDate(lastSyncedAt, timeZone) === today;
    return t(isToday ? 'syncStatus.syncedToday' : 'syncStatus.syncedEarlier', {
      date: formatTimestampDate(lastSyncedAt),
      time: formatTime(lastSyncedAt),
    });
  }

  return (
    <Row
      wrap
      accessible
      aria-live="polite"
      justify="space-between"
      style={[
        styles.bar,
        { paddingHorizontal, backgroundColor: colors[`${tone}Container`] },
      ]}
    >
      <Row wrap gap="xs" style={styles.status}>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="label" color={tone}>
          {t(`syncStatus.problems.${problem}`)}
        </Text>
        {lastSyncedAt !== undefined && (
          <Text variant="caption" color={tone}>
            {describeLastSync()}
          </Text>
        )}
      </Row>
      {unsentCount > 0 && (
        <Text variant="caption" color={tone}>
          {t('syncStatus.unsentCount', { count: unsentCount })}
        </Text>
      )}
      {problem !== 'offline' && (
        <Text variant="caption" color={tone} style={styles.advice}>
          {t(`syncStatus.advice.${problem}`)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.sm, rowGap: 0 },
  status: { flexShrink: 1 },
  advice: { width: '100%' },
});
