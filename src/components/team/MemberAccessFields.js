import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocationOptions } from '../../hooks/useLocationOptions';
import { FormChipField, FormSegmentedField } from '../forms';
import { Card, Icon, TextField } from '../ui';

/** The form fields `role` and `locationIds`. */
export function MemberAccessFields({ form }) {
  const { t } = useTranslation();
  const role = useWatch({ control: form.control, name: 'role' });
  const locationOptions = useLocationOptions({ includeAll: false });
  const roleOptions = ['staff', 'admin'].map(value => ({
    value,
    label: t(`roles.${value}`),
  }));

  return (
    <Card gap="lg">
      <FormSegmentedField
        form={form}
        name="role"
        label={t('memberForm.role')}
        hint={t(`memberForm.roleHints.${role}`)}
        options={roleOptions}
      />
      {role === 'admin' ? (
        <TextField
          readOnly
          label={t('titles.locations')}
          value={t('common.allLocations')}
          hint={t('memberForm.adminLocationsHint')}
          trailing={<Icon name="lock-outline" color="secondaryText" />}
        />
      ) : (
        <FormChipField
          multiple
          form={form}
          name="locationIds"
          label={t('titles.locations')}
          hint={t('memberForm.staffLocationsHint')}
          options={locationOptions}
        />
      )}
    </Card>
  );
}
