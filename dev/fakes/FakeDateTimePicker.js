import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../src/components/ui/index.js';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Stands in for the native picker with a text field that is labelled with the value's format. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  return (
    <Sheet
      title={title}
      footer={
        <Button label={t('common.done')} onPress={() => onConfirm(text)} />
      }
      onClose={onCancel}
    >
      <TextField
        label={FORMATS[mode]}
        defaultValue={value}
        onChangeText={setText}
      />
    </Sheet>
  );
}
