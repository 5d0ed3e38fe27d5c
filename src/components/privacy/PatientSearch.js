import { searchPatients } from '@nextword/domain/search';
import { getFullName } from '@nextword/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from '../../hooks/useSync';
import { selectLocationsById } from '../../store/locationSelectors';
import { selectAllPatientsByName } from '../../store/privacySelectors';
import { formatDateInput } from '../../utils/dateInput';
import { joinDetails } from '../../utils/joinDetails';
import { Avatar, Column, DividedList, ListRow, SearchField, Text } from '../ui';

const MAX_VISIBLE_RESULTS = 20;

// Keeps the search field at the top of its sheet while the results shrink.
const MIN_WINDOW_HEIGHT_RATIO = 0.8;

export function PatientSearch({ onSelect }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const patients = useSelector(selectAllPatientsByName);
  const locationsById = useSelector(selectLocationsById);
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
          <ListRow
            key={patient.id}
            leading={<Avatar name={getFullName(patient)} />}
            title={getFullName(patient)}
            subtitle={joinDetails(
              patient.birthDate && formatDateInput(patient.birthDate),
              t(`states.${patient.state}`),
              locationsById.get(patient.locationId)?.name,
            )}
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
