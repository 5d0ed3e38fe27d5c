import { getReminderGroup } from '@nextword/domain/reminders';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCalendar } from '../../hooks/useSync';
import { Badge } from '../ui';

const APPEARANCES = {
  overdue: { tone: 'error', icon: 'bell-alert-outline' },
  today: { tone: 'primary', icon: 'bell-outline' },
  upcoming: { tone: 'neutral', icon: 'bell-outline' },
};

export function ReminderBadge({ reminderAt }) {
  const calendar = useCalendar();
  const { formatRelativeDay } = useDateFormatter();
  return (
    <Badge
      label={formatRelativeDay(reminderAt)}
      {...APPEARANCES[getReminderGroup(reminderAt, calendar)]}
    />
  );
}
