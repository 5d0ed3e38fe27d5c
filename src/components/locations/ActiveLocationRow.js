import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';
import { selectIsLocationLoaded } from '../../store/syncSelectors';
import { selectLocationCounts } from '../../store/teamSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { ActionSheet, Icon, ListRow } from '../ui';
import { ArchiveLocationDialog } from './ArchiveLocationDialog';
import { LocationNameSheet } from './LocationNameSheet';

export function ActiveLocationRow({ location, isOnlyLocation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const isLoaded = useSelector(selectIsLocationLoaded, location.id);
  const { patientCount, therapistCount } = useSelector(
    selectLocationCounts,
    location.id,
  );
  const [overlayName, setOverlayName] = useState(null);
  const closeOverlay = () => setOverlayName(null);

  // Repeats the server's checks, to skip the confirmation of a request that would be rejected.
  function requestArchive() {
    if (isOnlyLocation) {
      toast.showWarning(t('errors.last_location'));
    } else if (patientCount > 0) {
      toast.showWarning(
        t('errors.location_has_patients', { count: patientCount }),
      );
    } else {
      setOverlayName('archive');
    }
  }

  const countsText = joinDetails(
    t('common.patientCount', { count: patientCount }),
    t('locations.therapistCount', { count: therapistCount }),
  );
  const actions = [
    {
      icon: 'pencil-outline',
      label: t('locations.rename'),
      onPress: () => setOverlayName('rename'),
    },
    {
      icon: 'archive-outline',
      tone: 'error',
      label: t('locations.archive'),
      onPress: requestArchive,
    },
  ];
  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={location.name}
        subtitle={isLoaded ? countsText : t('common.loading')}
        trailing={<Icon name="dots-vertical" color="secondaryText" />}
        onPress={() => setOverlayName('menu')}
      />
      {overlayName === 'menu' && (
        <ActionSheet
          title={location.name}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'rename' && (
        <LocationNameSheet location={location} onClose={closeOverlay} />
      )}
      {overlayName === 'archive' && (
        <ArchiveLocationDialog location={location} onClose={closeOverlay} />
      )}
    </>
  );
}
