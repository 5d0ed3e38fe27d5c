import { getFullName } from '@nextword/domain/text';
import { calculateWaitingDays } from '@nextword/domain/waitingList';
import { useNavigation } from '@react-navigation/native';
import maxBy from 'lodash/maxBy';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCalendar, useSelector } from '../../hooks/useSync';
import { selectPatientContacts } from '../../store/documentSelectors';
import { joinDetails } from '../../utils/joinDetails';
import {
  Avatar,
  Button,
  Card,
  Column,
  LinkButton,
  ListRow,
  Row,
  Text,
} from '../ui';
import { CandidateBadges } from './CandidateBadges';

export function CandidateCard({
  patient,
  therapist,
  onCall,
  onLogContact,
  onGiveSlot,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { formatDateTime } = useDateFormatter();
  const lastContact = maxBy(
    useSelector(selectPatientContacts, patient.id),
    'at',
  );
  const name = getFullName(patient);
  const getLabelProps = key => ({
    label: t(key),
    'aria-label': `${t(key)}: ${name}`,
  });

  return (
    <Card testID="candidate-card">
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(
          t('fillSlot.waitingDays', {
            count: calculateWaitingDays(patient, calendar),
          }),
          patient.diagnosis,
        )}
        onPress={() =>
          navigation.navigate('PatientDetail', { patientId: patient.id })
        }
      />
      <CandidateBadges patient={patient} therapist={therapist} />
      {Boolean(patient.guardianName) && (
        <Text>{t('fillSlot.guardian', { name: patient.guardianName })}</Text>
      )}
      <Row>
        <Column fill>
          <Text variant="caption" color="secondaryText">
            {lastContact
              ? joinDetails(
                  t(`contactOutcomes.${lastContact.outcome}`),
                  formatDateTime(lastContact.at),
                )
              : t('fillSlot.notContacted')}
          </Text>
        </Column>
        <LinkButton
          inline
          {...getLabelProps('contactForm.addTitle')}
          onPress={onLogContact}
        />
      </Row>
      <Row align="stretch">
        <Button
          compact
          fill
          variant="tonal"
          icon={patient.phone ? 'phone-outline' : 'phone-off-outline'}
          {...getLabelProps(patient.phone ? 'common.call' : 'patient.noPhone')}
          disabled={!patient.phone}
          onPress={onCall}
        />
        <Button
          compact
          fill
          {...getLabelProps('fillSlot.give')}
          onPress={onGiveSlot}
        />
      </Row>
    </Card>
  );
}
