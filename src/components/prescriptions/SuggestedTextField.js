import { filterSuggestions } from '@nextword/domain/prescriptions';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectUsedPrescriptionValues } from '../../store/prescriptionSelectors';
import { FormTextField } from '../forms';
import { Chip, ChipScroller } from '../ui';

/** The optional text field `name`, with the values of other prescriptions as suggestions. */
export function SuggestedTextField({ form, name, ...fieldProps }) {
  const { t } = useTranslation();
  const text = useWatch({ control: form.control, name });
  const usedValues = useSelector(selectUsedPrescriptionValues, name);
  const suggestions = filterSuggestions(usedValues, text);

  function selectSuggestion(suggestion) {
    form.setValue(name, suggestion, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <FormTextField
        form={form}
        name={name}
        label={t('common.optional', { label: t(`fields.${name}`) })}
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
