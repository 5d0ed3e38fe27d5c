import { getFullName } from '@nextword/domain/text';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, SwitchRow } from '../ui';

export function ActiveField({ form, assignedPatients }) {
  const { t } = useTranslation();
  const { value: isActive, onChange } = useController({
    control: form.control,
    name: 'active',
  }).field;
  return (
    <Card>
      <SwitchRow
        title={t('fields.active')}
        subtitle={t('therapistForm.activeHint')}
        value={isActive}
        onChange={onChange}
      />
      {!isActive && assignedPatients.length > 0 && (
        <Banner
          message={t('therapistForm.deactivationWarning', {
            count: assignedPatients.length,
            names: assignedPatients.map(getFullName).join(', '),
          })}
        />
      )}
    </Card>
  );
}
