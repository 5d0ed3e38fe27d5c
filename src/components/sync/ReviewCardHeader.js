import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useMemberNames } from '../../hooks/useMemberNames';
import { useDocument } from '../../hooks/useSync';
import { isPatientChild } from '../../sync/mutations';
import { joinDetails } from '../../utils/joinDetails';
import { Avatar, ListRow } from '../ui';

/** Names the record and its last change, and opens the patient. */
export function ReviewCardHeader({ reviewItem, document, name }) {
  const { type, collectionName, patientId, createdAt, reason } = reviewItem;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const getMemberName = useMemberNames();
  const patient = useDocument('patients', patientId);

  function describeChange() {
    if (type === 'create') {
      return joinDetails(
        t(`review.newRecords.${collectionName}`),
        formatDateTime(createdAt),
      );
    }
    const recordLabel =
      isPatientChild(reviewItem) && t(`review.records.${collectionName}`);
    if (reason !== 'conflict' || !document) {
      return joinDetails(
        recordLabel,
        t('review.notAccepted'),
        formatDateTime(createdAt),
      );
    }
    return joinDetails(
      recordLabel,
      t('review.changedBy', { name: getMemberName(document.updatedBy) }),
      formatDateTime(document.updatedAt),
    );
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={describeChange()}
      showChevron={Boolean(patient)}
      onPress={
        patient && (() => navigation.navigate('PatientDetail', { patientId }))
      }
    />
  );
}
