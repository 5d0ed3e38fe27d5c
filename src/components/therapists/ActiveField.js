import { getFullName } from '@nextword/domain/text';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Card, SwitchRow } from '../ui';
import { useKeepInView } from '../ui/useKeepInView';

export function ActiveField({ form, assignedPatients }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'active',
  });
  const { value: isActive, onChange } = field;
  const hasWarning = !isActive && assignedPatients.length > 0;
  const viewProps = useKeepInView(hasWarning && fieldState.isDirty);
  return (
    <Card {...viewProps}>
      <SwitchRow
        title={t('fields.active')}
        subtitle={t('therapistForm.activeHint')}
        value={isActive}
        onChange={onChange}
      />
      {hasWarning && (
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
