import { calculateUtilisation } from '@nextword/domain/capacity';
import { useTranslation } from 'react-i18next';
import { useMemberNames } from '../../hooks/useMemberNames';
import { useSelector } from '../../hooks/useSync';
import { selectLocationName } from '../../store/locationSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { formatSpecialties } from '../../utils/therapistText';
import {
  Banner,
  Card,
  ProfileHeading,
  ProgressRing,
  StatStrip,
  Text,
} from '../ui';

export function TherapistHeaderCard({ capacity }) {
  const { therapist, assignedCount, freeSlots } = capacity;
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  const locationName = useSelector(selectLocationName, therapist.locationId);
  const assignedPercentage =
    calculateUtilisation(assignedCount, therapist.weeklySlots) ?? 0;
  const isOverbooked = freeSlots < 0;

  return (
    <Card>
      <ProfileHeading
        name={therapist.name}
        subtitle={joinDetails(formatSpecialties(t, therapist), locationName)}
        trailing={
          <ProgressRing
            size={56}
            percentage={assignedPercentage}
            color={isOverbooked ? 'error' : 'primary'}
          >
            <Text variant="captionStrong" allowFontScaling={false}>
              {`${assignedCount}/${therapist.weeklySlots}`}
            </Text>
          </ProgressRing>
        }
      />
      <StatStrip
        stats={[
          {
            value: therapist.weeklySlots,
            label: t('therapist.weeklySlots', { count: therapist.weeklySlots }),
          },
          { value: assignedCount, label: t('therapist.assigned') },
          {
            value: Math.abs(freeSlots),
            label: t(isOverbooked ? 'therapist.over' : 'therapist.free'),
          },
        ]}
      />
      {!therapist.active && (
        <Banner
          tone="neutral"
          icon="pause-circle-outline"
          message={t('therapist.inactiveNotice')}
        />
      )}
      {therapist.memberId && (
        <Text variant="caption" color="secondaryText">
          {t('therapist.linkedMember', {
            name: getMemberName(therapist.memberId),
          })}
        </Text>
      )}
    </Card>
  );
}
