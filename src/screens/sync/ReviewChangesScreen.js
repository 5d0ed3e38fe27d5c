import { useTranslation } from 'react-i18next';
import { ContentArea, StackLayout } from '../../components/layout';
import { DroppedEditsCard } from '../../components/sync/DroppedEditsCard';
import { FirstSyncBoundary } from '../../components/sync/FirstSyncBoundary';
import { ReviewCard } from '../../components/sync/ReviewCard';
import { Button, StatusMessage, Text } from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { ALL_LOCATIONS } from '../../store/locationSelectors';
import { selectNotices, selectReviewItems } from '../../store/reviewSelectors';

export function ReviewChangesScreen({ navigation }) {
  const { t } = useTranslation();
  const reviewItems = useSelector(selectReviewItems);
  const notices = useSelector(selectNotices);
  const hasOnlyConflicts = reviewItems.every(
    item => item.reason === 'conflict',
  );

  return (
    <StackLayout title={t('review.title')}>
      <FirstSyncBoundary locationId={ALL_LOCATIONS}>
        <ContentArea>
          {reviewItems.length > 0 && (
            <Text color="secondaryText">
              {t(hasOnlyConflicts ? 'review.conflictIntro' : 'review.intro', {
                count: reviewItems.length,
              })}
            </Text>
          )}
          {reviewItems.map(reviewItem => (
            <ReviewCard key={reviewItem.id} reviewItem={reviewItem} />
          ))}
          {notices.length > 0 && <DroppedEditsCard notices={notices} />}
          {reviewItems.length + notices.length === 0 && (
            <StatusMessage
              icon="check"
              tone="success"
              title={t('review.emptyTitle')}
              message={t('review.emptyMessage')}
            >
              <Button label={t('common.done')} onPress={navigation.goBack} />
            </StatusMessage>
          )}
        </ContentArea>
      </FirstSyncBoundary>
    </StackLayout>
  );
}
