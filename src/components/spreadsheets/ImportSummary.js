import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLocationSwitch } from '../../hooks/useLocationSwitch';
import { useSelector } from '../../hooks/useSync';
import {
  ALL_LOCATIONS,
  selectCurrentLocationId,
} from '../../store/locationSelectors';
import { sizes } from '../../theme';
import { ContentArea, StackLayout } from '../layout';
import { Button, StatStrip, StatusMessage } from '../ui';
import { RowReportsCard } from './RowReportsCard';

export function ImportSummary({ preview, addedCount, locationIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentLocationId = useSelector(selectCurrentLocationId);
  const switchLocation = useLocationSwitch();
  // A colleague can have added some of the patients since the preview.
  const skippedCount =
    preview.skippedRows.length +
    Math.max(0, preview.patients.length - addedCount);

  function openWaitingList() {
    if (currentLocationId !== ALL_LOCATIONS) {
      switchLocation(locationIds.length === 1 ? locationIds[0] : ALL_LOCATIONS);
    }
    navigation.popTo('Tabs', {
      screen: 'WaitingList',
      params: { tab: 'waiting' },
    });
  }

  return (
    <StackLayout
      title={t('importSummary.title')}
      footer={
        <Button label={t('importSummary.openList')} onPress={openWaitingList} />
      }
    >
      <ContentArea maxWidth={sizes.formWidth}>
        <StatusMessage
          icon="check"
          tone="success"
          title={t('importSummary.heading', { count: addedCount })}
          message={t('importSummary.message')}
        >
          <StatStrip
            stats={[
              { value: addedCount, label: t('importSummary.added') },
              { value: skippedCount, label: t('importSummary.skipped') },
              {
                value: preview.warnings.length,
                label: t('importSummary.toCheck'),
              },
            ]}
          />
        </StatusMessage>
        <RowReportsCard preview={preview} />
      </ContentArea>
    </StackLayout>
  );
}
