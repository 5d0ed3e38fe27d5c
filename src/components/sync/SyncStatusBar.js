import { getCalendarDate } from '@nextword/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCalendar, useSelector } from '../../hooks/useSync';
import { selectPreference } from '../../store/practiceSelectors';
import { selectIsOffline, selectUnsentCount } from '../../store/syncSelectors';
import { spacing, useColors } from '../../theme';
import { useContentPadding } from '../layout/ContentArea';
import { Icon, Row, Text } from '../ui';

export function SyncStatusBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const { paddingHorizontal } = useContentPadding();
  const { today, timeZone } = useCalendar();
  const { formatTime, formatTimestampDate } = useDateFormatter();
  const isOffline = useSelector(selectIsOffline);
  const unsentCount = useSelector(selectUnsentCount);
  const lastSyncedAt = useSelector(selectPreference, 'lastSyncedAt');

  if (!isOffline) {
    return null;
  }
  const syncTimeKey =
    getCalendarDate(lastSyncedAt, timeZone) === today
      ? 'syncStatus.syncedToday'
      : 'syncStatus.syncedEarlier';
  return (
    <Row
      wrap
      accessible
      aria-live="polite"
      justify="space-between"
      style={[
        styles.bar,
        { paddingHorizontal, backgroundColor: colors.neutralContainer },
      ]}
    >
      <Row wrap gap="xs" style={styles.status}>
        <Icon name="cloud-off-outline" size={18} color="secondaryText" />
        <Text variant="label" color="secondaryText">
          {t('syncStatus.offline')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t(syncTimeKey, {
            date: formatTimestampDate(lastSyncedAt),
            time: formatTime(lastSyncedAt),
          })}
        </Text>
      </Row>
      {unsentCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('syncStatus.unsentCount', { count: unsentCount })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.sm, rowGap: 0 },
  status: { flexShrink: 1 },
});
