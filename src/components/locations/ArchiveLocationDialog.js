import { useTranslation } from 'react-i18next';
import { useFunctionAction } from '../../hooks/useFunctionAction';
import { useSelector } from '../../hooks/useSync';
import { selectStaffLimitedToLocation } from '../../store/teamSelectors';
import { Banner, ConfirmDialog } from '../ui';

export function ArchiveLocationDialog({ location, onClose }) {
  const { id: locationId, name } = location;
  const { t } = useTranslation();
  const affectedStaff = useSelector(selectStaffLimitedToLocation, locationId);
  const [archiveLocation, isArchiving] = useFunctionAction({
    functionName: 'setLocationArchived',
    input: { locationId, archived: true },
    successMessage: t('locations.archived', { name }),
    onSuccess: onClose,
  });

  return (
    <ConfirmDialog
      destructive
      title={t('locations.archiveTitle', { name })}
      message={t('locations.archiveMessage')}
      confirmLabel={t('locations.archiveConfirm')}
      loading={isArchiving}
      onConfirm={archiveLocation}
      onClose={onClose}
    >
      {affectedStaff.length > 0 && (
        <Banner
          message={t('locations.staffWarning', {
            count: affectedStaff.length,
            names: affectedStaff.map(member => member.name).join(', '),
          })}
        />
      )}
    </ConfirmDialog>
  );
}
