import { getFullName } from '@nextword/domain/text';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Row } from '../ui';
import { ReminderSummary } from './ReminderSummary';

/** Only its author changes a reminder. A colleague takes it over by logging a contact. */
export function ReminderCard({
  reminder,
  group,
  isOwn,
  onCall,
  onLogContact,
  onSnooze,
  onComplete,
}) {
  const { patient, contact } = reminder;
  const { t } = useTranslation();
  const patientName = getFullName(patient);
  return (
    <Card testID="reminder-card">
      <ReminderSummary reminder={reminder} group={group} showAuthor={!isOwn} />
      <Row wrap>
        <IconButton
          icon="phone-outline"
          tone="primary"
          label={t('common.call')}
          accessibilityHint={patientName}
          disabled={!patient.phone}
          onPress={() => onCall(patient)}
        />
        {isOwn ? (
          <>
            <Button
              compact
              fill
              variant="tonal"
              label={t('reminders.snooze')}
              accessibilityHint={patientName}
              onPress={() => onSnooze(contact)}
            />
            <Button
              compact
              fill
              icon="check"
              label={t('reminders.done')}
              accessibilityHint={patientName}
              onPress={() => onComplete(contact)}
            />
          </>
        ) : (
          <Button
            compact
            fill
            variant="tonal"
            icon="message-plus-outline"
            label={t('contactForm.addTitle')}
            accessibilityHint={patientName}
            onPress={() => onLogContact(patient)}
          />
        )}
      </Row>
    </Card>
  );
}
