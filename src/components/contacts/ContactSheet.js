import { CONTACT_CHANNELS, CONTACT_OUTCOMES } from '@nextword/domain/constants';
import { isArchived } from '@nextword/domain/patientStates';
import { getFullName } from '@nextword/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactForm } from '../../hooks/useContactForm';
import {
  FormChipField,
  FormSegmentedField,
  FormSheet,
  FormTextField,
} from '../forms';
import { Banner } from '../ui';
import { CompleteRemindersField } from './CompleteRemindersField';
import { OUTCOME_APPEARANCES } from './outcomeAppearance';
import { ReminderField } from './ReminderField';

/** Edits `contact`, or logs a new contact with `patient`. `onSaved` is optional. */
export function ContactSheet({ patient, contact, onSaved, onClose }) {
  const { t } = useTranslation();
  const [baseContact] = useState(contact);
  const { form, dueReminderCount } = useContactForm({
    patient,
    contact: baseContact,
    onSaved(fields) {
      onClose();
      onSaved?.(fields);
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(contact ? 'contactForm.editTitle' : 'contactForm.addTitle')}
      subtitle={getFullName(patient)}
      saveLabel={t('contactForm.save')}
      onClose={onClose}
    >
      <FormSegmentedField
        form={form}
        name="channel"
        label={t('fields.channel')}
        options={CONTACT_CHANNELS.map(value => ({
          value,
          label: t(`contactChannels.${value}`),
        }))}
      />
      <FormChipField
        form={form}
        name="outcome"
        label={t('fields.outcome')}
        options={CONTACT_OUTCOMES.map(value => ({
          value,
          label: t(`contactOutcomes.${value}`),
          icon: OUTCOME_APPEARANCES[value].icon,
        }))}
      />
      {dueReminderCount > 0 && (
        <CompleteRemindersField form={form} reminderCount={dueReminderCount} />
      )}
      {isArchived(patient) ? (
        <Banner
          icon="bell-off-outline"
          tone="neutral"
          message={t('contactForm.archived')}
        />
      ) : (
        <ReminderField form={form} />
      )}
      <FormTextField
        form={form}
        name="note"
        multiline
        label={t('common.optional', { label: t('fields.note') })}
      />
    </FormSheet>
  );
}
