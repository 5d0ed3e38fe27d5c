import { getFullName } from '@nextword/domain/text';
import { calculateWaitingDays } from '@nextword/domain/waitingList';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import {
  useCalendar,
  useSelector,
  useShallowSelector,
} from '../../hooks/useSync';
import { selectLocationName } from '../../store/locationSelectors';
import { selectPatientWarnings } from '../../store/patientSelectors';
import { radii, spacing, useColors } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { describePatient } from '../../utils/patientText';
import { ReminderBadge } from '../contacts/ReminderBadge';
import { PrescriptionWarningBadge } from '../prescriptions/PrescriptionWarningBadge';
import { UnsentBadge } from '../sync/UnsentBadge';
import { Avatar, Column, Row, Text } from '../ui';
import { PriorityBadge } from './PriorityBadge';
import { StateBadge } from './StateBadge';

function PatientRowView({
  patient,
  showState = false,
  showLocation = false,
  ...accessibilityProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const calendar = useCalendar();
  const warnings = useShallowSelector(selectPatientWarnings, patient);
  const locationName = useSelector(selectLocationName, patient.locationId);
  const waitingDays = calculateWaitingDays(patient, calendar);

  // RectButton, unlike Pressable, is cancelled by the swipe gesture of its row.
  return (
    <RectButton
      accessible
      accessibilityRole="button"
      testID="patient-row"
      underlayColor={colors.primary}
      onPress={() =>
        navigation.navigate('PatientDetail', { patientId: patient.id })
      }
      style={[styles.button, { backgroundColor: colors.surface }]}
      {...accessibilityProps}
    >
      <Row gap="md" style={[styles.content, { borderColor: colors.border }]}>
        <Avatar name={getFullName(patient)} />
        <Column fill gap="xs">
          <Row align="flex-start">
            <Column fill>
              <Text variant="subheading" numberOfLines={2}>
                {getFullName(patient)}
              </Text>
              <Text variant="caption" color="secondaryText" numberOfLines={2}>
                {joinDetails(
                  describePatient(t, patient, calendar.today),
                  showLocation && locationName,
                )}
              </Text>
            </Column>
            <Column align="flex-end">
              <Text variant="heading">{waitingDays}</Text>
              <Text variant="caption" color="secondaryText">
                {t('patient.days', { count: waitingDays })}
              </Text>
            </Column>
          </Row>
          <Row wrap gap="xs">
            <PriorityBadge priority={patient.priority} />
            {showState && <StateBadge state={patient.state} />}
            <PrescriptionWarningBadge {...warnings} />
            {warnings.nextReminderAt !== null && (
              <ReminderBadge reminderAt={warnings.nextReminderAt} />
            )}
            <UnsentBadge document={patient} />
          </Row>
        </Column>
      </Row>
    </RectButton>
  );
}

export const PatientRow = memo(PatientRowView);

const styles = StyleSheet.create({
  button: { borderRadius: radii.card },
  content: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
