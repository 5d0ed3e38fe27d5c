import { getReminderGroup, REMINDER_GROUPS } from '@nextword/domain/reminders';
import groupBy from 'lodash/groupBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar, useSelector } from '../../hooks/useSync';
import {
  selectOwnReminders,
  selectTeamReminders,
} from '../../store/reminderSelectors';
import { ContentList } from '../layout';
import { ExactAlarmBanner } from '../notifications/ExactAlarmBanner';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { SegmentedControl } from '../ui';
import { NoRemindersMessage } from './NoRemindersMessage';
import { ReminderCard } from './ReminderCard';
import { ReminderGroupLabel } from './ReminderGroupLabel';

const VIEW_SELECTORS = { mine: selectOwnReminders, team: selectTeamReminders };

/** Returns the reminders with a label item before each group. */
function buildItems(reminders, calendar) {
  const remindersByGroup = groupBy(reminders, ({ contact }) =>
    getReminderGroup(contact.reminderAt, calendar),
  );
  return REMINDER_GROUPS.filter(group => group in remindersByGroup).flatMap(
    group => [
      { id: group, type: 'label', group },
      ...remindersByGroup[group].map(reminder => ({
        id: reminder.contact.id,
        type: 'reminder',
        group,
        reminder,
      })),
    ],
  );
}

/** `view` is 'mine' or 'team'. Other props go to each ReminderCard. */
export function ReminderList({ view, onChangeView, ...cardHandlers }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const reminders = useSelector(VIEW_SELECTORS[view]);
  const items = useMemo(
    () => buildItems(reminders, calendar),
    [reminders, calendar],
  );

  function renderItem({ item }) {
    return item.type === 'label' ? (
      <ReminderGroupLabel group={item.group} />
    ) : (
      <ReminderCard
        reminder={item.reminder}
        group={item.group}
        isOwn={view === 'mine'}
        {...cardHandlers}
      />
    );
  }

  return (
    <ContentList
      data={items}
      getItemType={item => item.type}
      renderItem={renderItem}
      header={
        <>
          <PermissionBanner />
          <ExactAlarmBanner />
          <SegmentedControl
            label={t('titles.reminders')}
            options={Object.keys(VIEW_SELECTORS).map(value => ({
              value,
              label: t(`reminders.views.${value}`),
            }))}
            value={view}
            onChange={onChangeView}
          />
        </>
      }
      ListEmptyComponent={<NoRemindersMessage view={view} />}
    />
  );
}
