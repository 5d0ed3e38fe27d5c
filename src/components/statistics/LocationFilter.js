import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet } from '../ui';

export function LocationFilter({ options, value, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label } = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={label}
        aria-label={t('common.switchLocation', { name: label })}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('fields.locationId')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
