import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useContactActions } from '../../hooks/useContactActions';
import { useSelector } from '../../hooks/useSync';
import { selectSlotCandidates } from '../../store/planningSelectors';
import { sizes } from '../../theme';
import { ContentList } from '../layout';
import { Chip, Row, StatusMessage, Text } from '../ui';
import { CandidateCard } from './CandidateCard';
import { GiveSlotDialog } from './GiveSlotDialog';

export function CandidateList({ capacity, slot, excludedPatientId, header }) {
  const { therapist } = capacity;
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [specialtiesOnly, setSpecialtiesOnly] = useState(false);
  const [selectedPatient, setSelectedPatient] = useState(null);
  const candidates = useSelector(
    selectSlotCandidates,
    therapist,
    slot,
    specialtiesOnly,
  ).filter(({ id }) => id !== excludedPatientId);
  const { callPatient, logContact, contactSheet } = useContactActions({
    onLogged: scrollToNextCandidate,
  });
  const hasSpecialties = therapist.specialties.length > 0;

  function scrollToNextCandidate(patient, { outcome }) {
    const index = candidates.findIndex(({ id }) => id === patient.id) + 1;
    if (outcome !== 'reached' && index < candidates.length) {
      listRef.current.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: true,
      });
    }
  }

  return (
    <>
      <ContentList
        ref={listRef}
        data={candidates}
        header={
          <>
            {header}
            <Row wrap justify="space-between" style={styles.summary}>
              <Text
                variant="subheading"
                role="heading"
                accessibilityLiveRegion="polite"
              >
                {t('fillSlot.candidateCount', { count: candidates.length })}
              </Text>
              {hasSpecialties && (
                <Chip
                  role="checkbox"
                  label={t('fillSlot.specialtiesOnly')}
                  icon={specialtiesOnly ? 'check' : undefined}
                  selected={specialtiesOnly}
                  onPress={() => setSpecialtiesOnly(!specialtiesOnly)}
                />
              )}
            </Row>
          </>
        }
        renderItem={({ item: patient }) => (
          <CandidateCard
            patient={patient}
            therapist={therapist}
            onCall={() => callPatient(patient)}
            onLogContact={() => logContact(patient)}
            onGiveSlot={() => setSelectedPatient(patient)}
          />
        )}
        ListEmptyComponent={
          <StatusMessage
            icon="calendar-search"
            title={t('fillSlot.emptyTitle')}
            message={t(
              hasSpecialties && specialtiesOnly
                ? 'fillSlot.emptyFilteredMessage'
                : 'fillSlot.emptyMessage',
            )}
          />
        }
      />
      {contactSheet}
      {selectedPatient && (
        <GiveSlotDialog
          patient={selectedPatient}
          capacity={capacity}
          slot={slot}
          onClose={() => setSelectedPatient(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, alignContent: 'center' },
});
