import { useTranslation } from 'react-i18next';
import { useLocationOptions } from '../../hooks/useLocationOptions';
import { useSelector } from '../../hooks/useSync';
import { selectLocationName } from '../../store/locationSelectors';
import { FormChipField } from '../forms';
import { Icon, TextField } from '../ui';

/** The form field `locationId`. With `lockedHint`, it cannot be changed and says why. */
export function LocationField({ form, lockedHint }) {
  const { t } = useTranslation();
  const options = useLocationOptions({ includeAll: false });
  const locationName = useSelector(
    selectLocationName,
    form.getValues('locationId'),
  );

  if (lockedHint) {
    return (
      <TextField
        readOnly
        label={t('fields.locationId')}
        value={locationName}
        hint={lockedHint}
        trailing={<Icon name="lock-outline" color="secondaryText" />}
      />
    );
  }
  return (
    <FormChipField
      form={form}
      name="locationId"
      label={t('fields.locationId')}
      options={options}
    />
  );
}
