import { getFullName } from '@nextword/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { joinDetails } from '../../utils/joinDetails';
import {
  CheckboxIcon,
  Column,
  InlineIconButton,
  ListCard,
  ListRow,
  Row,
} from '../ui';

export function DuePatientRow({ patient, selected, onToggle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestampDate } = useDateFormatter();
  const name = getFullName(patient);

  return (
    <ListCard>
      <Row>
        <Column fill>
          <ListRow
            role="checkbox"
            aria-checked={selected}
            leading={<CheckboxIcon checked={selected} />}
            title={name}
            subtitle={joinDetails(
              t('retention.archivedOn', {
                date: formatTimestampDate(patient.archivedAt),
              }),
              t(`archiveReasons.${patient.archiveReason}`),
            )}
            onPress={onToggle}
          />
        </Column>
        <InlineIconButton
          icon="chevron-right"
          label={t('retention.openPatient', { name })}
          onPress={() =>
            navigation.navigate('PatientDetail', { patientId: patient.id })
          }
        />
      </Row>
    </ListCard>
  );
}
