import { DIAGNOSIS_GROUPS } from '@nextword/domain/constants';
import { foldText } from '@nextword/domain/text';
import sortBy from 'lodash/sortBy';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../forms';
import { Chip, ChipScroller } from '../ui';

/** Free text with suggestions. A suggestion also sets diagnosisGroup. */
export function DiagnosisField({ form }) {
  const { t } = useTranslation();
  const [diagnosis, selectedGroup] = useWatch({
    control: form.control,
    name: ['diagnosis', 'diagnosisGroup'],
  });
  const getLabel = group => t(`diagnosisGroups.${group}`);
  const isCompletion = group =>
    foldText(getLabel(group)).startsWith(foldText(diagnosis.trim()));
  const suggestions = sortBy(
    DIAGNOSIS_GROUPS,
    group => !isCompletion(group) || getLabel(group) === diagnosis,
  );

  function setGroup(group) {
    form.setValue('diagnosisGroup', group, { shouldDirty: true });
  }

  // The user's own wording is kept: a suggestion replaces only its beginning or another suggestion.
  function selectSuggestion(group) {
    if (
      isCompletion(group) ||
      DIAGNOSIS_GROUPS.map(getLabel).includes(diagnosis)
    ) {
      form.setValue('diagnosis', getLabel(group), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    setGroup(group);
  }

  return (
    <>
      <FormTextField
        form={form}
        name="diagnosis"
        nextName="phone"
        label={t('fields.diagnosis')}
        onChangeText={text => text === '' && setGroup(null)}
      />
      <ChipScroller>
        {suggestions.map(group => {
          const isSelected = group === selectedGroup;
          return (
            <Chip
              key={group}
              role="checkbox"
              label={getLabel(group)}
              icon={isSelected ? 'check' : undefined}
              selected={isSelected}
              onPress={() =>
                isSelected ? setGroup(null) : selectSuggestion(group)
              }
            />
          );
        })}
      </ChipScroller>
    </>
  );
}
