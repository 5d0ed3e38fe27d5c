import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument, useSelector } from '../../hooks/useSync';
import {
  selectDependentEditCount,
  selectReapplyErrorCode,
  selectReviewItemName,
} from '../../store/reviewSelectors';
import { formatError } from '../../utils/errorText';
import { Banner, Button, Card, Divider, Row, Text } from '../ui';
import { DiscardChangeDialog } from './DiscardChangeDialog';
import { ReapplyButton } from './ReapplyButton';
import { ReviewCardHeader } from './ReviewCardHeader';
import { ReviewFields } from './ReviewFields';

export function ReviewCard({ reviewItem }) {
  const { collectionName, documentId, reason } = reviewItem;
  const { t } = useTranslation();
  const document = useDocument(collectionName, documentId);
  const name =
    useSelector(selectReviewItemName, reviewItem) ??
    t(`review.records.${collectionName}`);
  const dependentCount = useSelector(selectDependentEditCount, reviewItem);
  const reapplyErrorCode = useSelector(selectReapplyErrorCode, reviewItem);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const errorCode = reapplyErrorCode ?? (reason === 'conflict' ? null : reason);

  return (
    <Card>
      <ReviewCardHeader
        reviewItem={reviewItem}
        document={document}
        name={name}
      />
      {errorCode ? (
        <Banner message={formatError(t, { code: errorCode })} />
      ) : (
        <Divider />
      )}
      <ReviewFields reviewItem={reviewItem} document={document} />
      {dependentCount > 0 && (
        <Text color="secondaryText">
          {t('review.dependentEdits', { count: dependentCount })}
        </Text>
      )}
      <Row align="stretch">
        <Button
          compact
          fill
          variant="tonal"
          label={t('common.discard')}
          onPress={() => setIsDiscarding(true)}
        />
        <ReapplyButton reviewItem={reviewItem} errorCode={reapplyErrorCode} />
      </Row>
      {isDiscarding && (
        <DiscardChangeDialog
          reviewItem={reviewItem}
          name={name}
          editCount={dependentCount + 1}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
