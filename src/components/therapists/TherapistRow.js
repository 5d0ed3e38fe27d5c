import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectLocationName } from '../../store/locationSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { formatSpecialties } from '../../utils/therapistText';
import { UnsentBadge } from '../sync/UnsentBadge';
import { Avatar, Card, ListRow, ProgressBar, Row, Text } from '../ui';
import { FreeSlotsBadge } from './FreeSlotsBadge';

export function TherapistRow({ capacity, showLocation }) {
  const {
    therapist,
    inTreatmentCount,
    placeFoundCount,
    assignedCount,
    freeSlots,
  } = capacity;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locationName = useSelector(selectLocationName, therapist.locationId);
  return (
    <Card
      onPress={() =>
        navigation.navigate('TherapistDetail', { therapistId: therapist.id })
      }
    >
      <ListRow
        leading={
          <Avatar
            name={therapist.name}
            tone={therapist.active ? 'primary' : 'neutral'}
          />
        }
        title={therapist.name}
        subtitle={joinDetails(
          showLocation && locationName,
          formatSpecialties(t, therapist),
        )}
        trailing={therapist.active && <FreeSlotsBadge freeSlots={freeSlots} />}
      />
      <ProgressBar
        total={Math.max(therapist.weeklySlots, assignedCount)}
        segments={[
          { value: inTreatmentCount, color: 'primary' },
          { value: placeFoundCount, color: 'chartTeal' },
        ]}
      />
      <Row wrap justify="space-between">
        <Text variant="caption" color="secondaryText">
          {t('therapist.caseload', { inTreatmentCount, placeFoundCount })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('therapist.slotCount', { count: therapist.weeklySlots })}
        </Text>
        <UnsentBadge document={therapist} />
      </Row>
    </Card>
  );
}
