import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOnlineApi } from '../../hooks/useOnlineApi';
import { useSelector } from '../../hooks/useSync';
import { selectMember } from '../../store/practiceSelectors';
import { SwitchRow } from '../ui';

const ICONS = {
  reminderDue: 'bell-outline',
  prescriptionExpiring: 'file-clock-outline',
  urgentPatientAdded: 'chevron-double-up',
};

/** Shows the new value while it is being saved, and returns to the stored one on a failure. */
export function NotificationSwitch({ kind }) {
  const { t } = useTranslation();
  const api = useOnlineApi();
  const member = useSelector(selectMember);
  const storedValue = member.notificationSettings[kind];
  const [value, setValue] = useState(storedValue);
  useEffect(() => setValue(storedValue), [storedValue]);

  const [saveValue, isSaving] = useAsyncAction(async nextValue => {
    setValue(nextValue);
    try {
      await api.updateDocument('members', member.id, {
        [`notificationSettings.${kind}`]: nextValue,
      });
    } catch (error) {
      setValue(storedValue);
      throw error;
    }
  });

  return (
    <SwitchRow
      icon={ICONS[kind]}
      title={t(`notificationKinds.${kind}.title`)}
      subtitle={t(`notificationKinds.${kind}.description`)}
      value={value}
      disabled={isSaving}
      onChange={saveValue}
    />
  );
}
