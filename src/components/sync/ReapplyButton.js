import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCorrection } from '../../hooks/useCorrection';
import { useSelector, useSync } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';
import { selectIsOffline } from '../../store/syncSelectors';
import { Button, OptionSheet } from '../ui';
import { OpenPatientButton } from './OpenPatientButton';

/**
 * With an `errorCode`, asks for the field that resolves it. If no field does, the cause is in the
 * patient's record, so the button opens that.
 */
export function ReapplyButton({ reviewItem, errorCode }) {
  const { t } = useTranslation();
  const sync = useSync();
  const toast = useToast();
  const isOffline = useSelector(selectIsOffline);
  const correction = useCorrection(reviewItem, errorCode);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [reapplyChange] = useAsyncAction(async correctedFields => {
    await sync.reapplyReviewItem(reviewItem.id, correctedFields);
    toast.showSuccess(
      t(isOffline ? 'saveFeedback.queued' : 'review.reapplied'),
    );
  });

  if (!errorCode) {
    return (
      <Button
        compact
        fill
        label={t('review.reapply')}
        onPress={reapplyChange}
      />
    );
  }
  if (!correction) {
    return <OpenPatientButton patientId={reviewItem.patientId} />;
  }
  const { fieldName, options } = correction;
  const label = t(`review.corrections.${fieldName}`);
  return (
    <>
      <Button
        compact
        fill
        label={label}
        onPress={() => setIsCorrecting(true)}
      />
      {isCorrecting && (
        <OptionSheet
          title={label}
          options={options}
          onChange={value => reapplyChange({ [fieldName]: value })}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </>
  );
}
