import { DIAGNOSIS_GROUPS } from '@nextword/domain/constants';
import { foldText } from '@nextword/domain/text';
import sortBy from 'lodash/sortBy';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../forms';
import { Chip, ChipScroller } from '../ui';

function startsWithText(text, prefix) {
  return foldText(text.trim()).startsWith(foldText(prefix.trim()));
}

/** Free text with suggestions. A suggestion also sets diagnosisGroup. */
export function DiagnosisField({ form }) {
  const { t } = useTranslation();
  const [diagnosis, selectedGroup] = useWatch({
    control: form.control,
    name: ['diagnosis', 'diagnosisGroup'],
  });
  const getLabel = group => t(`diagnosisGroups.${group}`);
  const isCompletion = group => startsWithText(getLabel(group), diagnosis);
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

  // Extending or shortening a suggestion keeps its group. Typing over it does not.
  function isSuggestionReplaced(text) {
    const label = getLabel(selectedGroup);
    return (
      startsWithText(diagnosis, label) &&
      !startsWithText(text, label) &&
      !startsWithText(label, text)
    );
  }

  function handleChangeText(text) {
    const typedGroup = DIAGNOSIS_GROUPS.find(
      group => foldText(getLabel(group)) === foldText(text.trim()),
    );
    if (typedGroup) {
      setGroup(typedGroup);
    } else if (selectedGroup && (text === '' || isSuggestionReplaced(text))) {
      setGroup(null);
    }
  }

  return (
    <>
      <FormTextField
        form={form}
        name="diagnosis"
        nextName="phone"
        label={t('fields.diagnosis')}
        onChangeText={handleChangeText}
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
