import { getReminderGroup } from '@nextword/domain/reminders';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCalendar } from '../../hooks/useSync';
import { GROUP_APPEARANCES } from '../reminders/groupAppearance';
import { Badge } from '../ui';

export function ReminderBadge({ reminderAt }) {
  const calendar = useCalendar();
  const { formatRelativeDay } = useDateFormatter();
  return (
    <Badge
      label={formatRelativeDay(reminderAt)}
      {...GROUP_APPEARANCES[getReminderGroup(reminderAt, calendar)]}
    />
  );
}
