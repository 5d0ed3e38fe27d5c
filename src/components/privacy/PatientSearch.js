import { searchPatients } from '@nextword/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from '../../hooks/useSync';
import { selectAllPatientsByName } from '../../store/privacySelectors';
import { Column, DividedList, SearchField, Text } from '../ui';
import { PatientIdentityRow } from './PatientIdentityRow';

const MAX_VISIBLE_RESULTS = 20;

// Keeps the search field at the top of its sheet while the results shrink.
const MIN_WINDOW_HEIGHT_RATIO = 0.8;

export function PatientSearch({ onSelect }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const patients = useSelector(selectAllPatientsByName);
  const [query, setQuery] = useState('');
  const matches = searchPatients(patients, query);
  const hiddenCount = matches.length - MAX_VISIBLE_RESULTS;

  return (
    <Column gap="md" style={{ minHeight: height * MIN_WINDOW_HEIGHT_RATIO }}>
      <SearchField
        placeholder={t('patientPicker.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      <DividedList>
        {matches.slice(0, MAX_VISIBLE_RESULTS).map(patient => (
          <PatientIdentityRow
            key={patient.id}
            patient={patient}
            onPress={() => onSelect(patient)}
          />
        ))}
      </DividedList>
      {matches.length === 0 && (
        <Text color="secondaryText" align="center">
          {t('patientPicker.noMatch')}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text color="secondaryText" align="center">
          {t('patientPicker.more', { count: hiddenCount })}
        </Text>
      )}
    </Column>
  );
}
