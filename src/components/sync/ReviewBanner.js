import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectNotices, selectReviewItems } from '../../store/reviewSelectors';
import { Banner } from '../ui';

export function ReviewBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewItems = useSelector(selectReviewItems);
  const notices = useSelector(selectNotices);
  const count = reviewItems.length + notices.length;

  return (
    count > 0 && (
      <Banner
        icon="sync-alert"
        message={t('review.banner', { count })}
        action={{
          label: t('saveFeedback.review'),
          onPress: () => navigation.navigate('ReviewChanges'),
        }}
      />
    )
  );
}
