import { addDays, isCalendarDate } from '@nextword/domain/dates';
import {
  findValidityPreset,
  VALIDITY_PRESET_DAYS,
} from '@nextword/domain/prescriptionSchema';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/useSync';
import { DateField, FormController } from '../forms';
import { ChipGroup, Field } from '../ui';

/** While a preset is selected, validUntil follows issueDate. */
export function ValidityFields({ form }) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const selectedPreset = useWatch({
    control: form.control,
    name: 'validityPreset',
  });

  function applyPreset(preset) {
    const issueDate = form.getValues('issueDate');
    form.setValue('validityPreset', preset);
    if (preset && isCalendarDate(issueDate)) {
      form.setValue(
        'validUntil',
        addDays(issueDate, VALIDITY_PRESET_DAYS[preset]),
        { shouldDirty: true, shouldValidate: true },
      );
    }
  }

  function updateValidUntil() {
    applyPreset(selectedPreset);
    // The error of validUntil depends on issueDate, and the form revalidates only the changed field.
    if (form.getFieldState('validUntil').invalid) {
      form.trigger('validUntil');
    }
  }

  function selectMatchingPreset() {
    form.setValue('validityPreset', findValidityPreset(form.getValues()));
  }

  function renderDateField({ name, maximumDate, onChanged }) {
    return (
      <FormController
        form={form}
        name={name}
        render={({ inputRef, onChange, ...fieldProps }) => (
          <DateField
            ref={inputRef}
            label={t(`fields.${name}`)}
            maximumDate={maximumDate}
            onChange={date => {
              onChange(date);
              onChanged();
            }}
            {...fieldProps}
          />
        )}
      />
    );
  }

  return (
    <>
      {renderDateField({
        name: 'issueDate',
        maximumDate: today,
        onChanged: updateValidUntil,
      })}
      <Field label={t('prescriptionForm.startWithin')}>
        <ChipGroup
          options={Object.entries(VALIDITY_PRESET_DAYS).map(
            ([preset, days]) => ({
              value: preset,
              label: t(`prescriptionForm.presets.${preset}`, { days }),
            }),
          )}
          value={selectedPreset}
          onChange={applyPreset}
        />
      </Field>
      {renderDateField({ name: 'validUntil', onChanged: selectMatchingPreset })}
    </>
  );
}
