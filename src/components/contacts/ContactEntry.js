import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useMemberNames } from '../../hooks/useMemberNames';
import { useReminderActions } from '../../hooks/useReminderActions';
import { useSelector } from '../../hooks/useSync';
import { selectMember } from '../../store/practiceSelectors';
import { selectHasVisibleReminder } from '../../store/reminderSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { DeleteRecordDialog } from '../patients/DeleteRecordDialog';
import { PatientRecordRow } from '../patients/PatientRecordRow';
import { ActionSheet, IconTile } from '../ui';
import { OUTCOME_APPEARANCES } from './outcomeAppearance';
import { ReminderBadge } from './ReminderBadge';

/** A contact's row. Only its author gets the menu. */
export function ContactEntry({ patient, contact, onEdit }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTimestampDate } = useDateFormatter();
  const getMemberName = useMemberNames();
  const { completeReminder } = useReminderActions();
  const isAuthor = useSelector(selectMember).id === contact.memberId;
  const [overlayName, setOverlayName] = useState(null);
  const closeOverlay = () => setOverlayName(null);

  const hasReminder = useSelector(selectHasVisibleReminder, patient, contact);
  const title = t(`contactOutcomes.${contact.outcome}`);
  const subtitle = joinDetails(
    formatDateTime(contact.at),
    t(`contactChannels.${contact.channel}`),
    getMemberName(contact.memberId),
  );
  const actions = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: onEdit,
    },
    hasReminder && {
      icon: 'check',
      tone: 'success',
      label: t('contactLog.completeReminder'),
      description: formatDateTime(contact.reminderAt),
      onPress: () => completeReminder(contact),
    },
    {
      icon: 'trash-can-outline',
      tone: 'error',
      label: t('contactLog.delete'),
      onPress: () => setOverlayName('delete'),
    },
  ];

  return (
    <>
      <PatientRecordRow
        testID="contact-row"
        document={contact}
        leading={<IconTile {...OUTCOME_APPEARANCES[contact.outcome]} />}
        title={title}
        subtitle={subtitle}
        note={contact.note}
        badge={hasReminder && <ReminderBadge reminderAt={contact.reminderAt} />}
        onPress={isAuthor ? () => setOverlayName('menu') : undefined}
      />
      {overlayName === 'menu' && (
        <ActionSheet
          title={title}
          subtitle={subtitle}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'delete' && (
        <DeleteRecordDialog
          document={contact}
          functionName="deleteContact"
          input={{ contactId: contact.id }}
          title={t('contactLog.deleteTitle', {
            date: formatTimestampDate(contact.at),
          })}
          message={t(
            hasReminder
              ? 'contactLog.deleteWithReminderMessage'
              : 'contactLog.deleteMessage',
          )}
          successMessage={t('contactLog.deleted')}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
