import { sortByName } from '@nextword/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditTargetName } from '../../hooks/useAuditTargetName';
import { useMemberNames } from '../../hooks/useMemberNames';
import { useSelector } from '../../hooks/useSync';
import { selectMembersById } from '../../store/practiceSelectors';
import { Chip, OptionSheet, Row } from '../ui';
import { PatientPickerSheet } from './PatientPickerSheet';

function buildMemberOptions(membersById) {
  // Not by status: a former member who was invited again has entries.
  const members = [...membersById.values()].filter(
    ({ authUserId }) => authUserId !== null,
  );
  return sortByName(members).map(({ id, name, email }) => ({
    value: id,
    label: name,
    description: email,
  }));
}

/** `filter` is `{ memberId, patientId }`. `onChange` receives the changed field. */
export function AuditFilters({ filter, onChange }) {
  const { memberId, patientId } = filter;
  const { t } = useTranslation();
  const membersById = useSelector(selectMembersById);
  const getMemberName = useMemberNames();
  const patientName = useAuditTargetName({ patientId });
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Row wrap>
      <Chip
        label={memberId ? getMemberName(memberId) : t('auditLog.allMembers')}
        selected={memberId !== null}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet('member')}
      />
      {patientId ? (
        <Chip
          selected
          label={patientName}
          aria-label={t('auditLog.removeFilter', { name: patientName })}
          trailingIcon="close"
          onPress={() => onChange({ patientId: null })}
        />
      ) : (
        <Chip
          label={t('auditLog.allPatients')}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('patient')}
        />
      )}
      {openSheet === 'member' && (
        <OptionSheet
          title={t('auditLog.filterByMember')}
          options={[
            { value: null, label: t('auditLog.allMembers') },
            ...buildMemberOptions(membersById),
          ]}
          value={memberId}
          onChange={value => onChange({ memberId: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'patient' && (
        <PatientPickerSheet
          title={t('auditLog.filterByPatient')}
          onSelect={patient => onChange({ patientId: patient.id })}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
