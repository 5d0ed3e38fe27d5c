import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCalendar, useSelector } from '../../hooks/useSync';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import { selectPrescriptionStatusCounts } from '../../store/prescriptionSelectors';
import { selectDueReminderCount } from '../../store/reminderSelectors';
import { selectIsLocationLoaded } from '../../store/syncSelectors';
import { STATUS_APPEARANCES } from '../prescriptions/statusAppearance';
import {
  Card,
  Chip,
  Column,
  GroupLabel,
  PlaceholderCard,
  Row,
  Text,
} from '../ui';

const PLACEHOLDER_HEIGHT = 128;

export function TodayCard({ locationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCalendar();
  const { formatWithPattern } = useDateFormatter();
  const statusCounts = useSelector(selectPrescriptionStatusCounts, locationId);
  const reminderCount = useSelector(selectDueReminderCount);
  const areRemindersLoaded = useSelector(selectIsLocationLoaded, ALL_LOCATIONS);
  const taskCount =
    reminderCount + statusCounts.expiring + statusCounts.expired;

  function renderStatusChip(status) {
    const { icon, tone } = STATUS_APPEARANCES[status];
    return (
      <Chip
        icon={icon}
        iconColor={tone}
        label={t(`today.${status}`, { count: statusCounts[status] })}
        accessibilityHint={t('prescriptions.title')}
        onPress={() =>
          navigation.navigate('WaitingList', {
            tab: 'all',
            prescriptionStatuses: [status],
          })
        }
      />
    );
  }

  if (!areRemindersLoaded) {
    return <PlaceholderCard showAvatar={false} height={PLACEHOLDER_HEIGHT} />;
  }
  return (
    <Card tone="primary">
      <Column>
        <GroupLabel color="primary">
          {formatWithPattern(today, 'today.datePattern')}
        </GroupLabel>
        <Text variant="title">
          {t('today.taskCount', { count: taskCount })}
        </Text>
      </Column>
      <Row wrap>
        <Chip
          icon="phone-outline"
          label={t('today.contactsDue', { count: reminderCount })}
          onPress={() => navigation.navigate('Reminders', { view: 'mine' })}
        />
        {renderStatusChip('expiring')}
        {statusCounts.expired > 0 && renderStatusChip('expired')}
      </Row>
    </Card>
  );
}
