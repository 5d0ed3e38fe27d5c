import { createLocationSchema } from '@nextword/domain/locationSchema';
import { useTranslation } from 'react-i18next';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useSelector } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';
import { selectPracticeLocations } from '../../store/teamSelectors';
import { TextFieldSheet } from '../forms';

/** Renames `location`, or adds a location if it is undefined. */
export function LocationNameSheet({ location, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { callFunction } = useOnlineApi();
  const otherLocations = useSelector(selectPracticeLocations).filter(
    ({ id }) => id !== location?.id,
  );
  const form = useSaveForm({
    schema: createLocationSchema(otherLocations),
    defaultValues: { name: location?.name ?? '' },
    save: ({ name }) =>
      location
        ? callFunction('renameLocation', { locationId: location.id, name })
        : callFunction('addLocation', { name }),
    onSaved(result, { name }) {
      toast.showSuccess(
        location ? t('common.saved') : t('locations.added', { name }),
      );
      onClose();
    },
  });
  return (
    <TextFieldSheet
      form={form}
      title={t(location ? 'locations.rename' : 'locations.add')}
      saveLabel={t('common.save')}
      name="name"
      type="name"
      label={t('locations.name')}
      hint={t('createPractice.locationHint')}
      onClose={onClose}
    />
  );
}
