import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectIsLocationLoaded } from '../../store/syncSelectors';
import { ContentArea } from '../layout';
import { PlaceholderList, StatusMessage } from '../ui';
import { FirstSyncProgress } from './FirstSyncProgress';
import { ReviewBanner } from './ReviewBanner';

/** Renders its children once all records of `locationId` are on the phone. */
export function FirstSyncBoundary({
  locationId,
  placeholder = <PlaceholderList />,
  children,
}) {
  const { t } = useTranslation();
  const isLoaded = useSelector(selectIsLocationLoaded, locationId);

  if (locationId === null) {
    return (
      <ContentArea>
        <ReviewBanner />
        <StatusMessage
          icon="map-marker-off-outline"
          tone="neutral"
          title={t('firstSync.noLocationTitle')}
          message={t('firstSync.noLocationMessage')}
        />
      </ContentArea>
    );
  }
  return isLoaded ? (
    children
  ) : (
    <FirstSyncProgress>{placeholder}</FirstSyncProgress>
  );
}
