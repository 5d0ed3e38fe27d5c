import { useTranslation } from 'react-i18next';
import { useFunctionAction } from '../../hooks/useFunctionAction';
import { IconButton, ListRow } from '../ui';

export function ArchivedLocationRow({ location }) {
  const { id: locationId, name } = location;
  const { t } = useTranslation();
  const [restoreLocation, isRestoring] = useFunctionAction({
    functionName: 'setLocationArchived',
    input: { locationId, archived: false },
    successMessage: t('locations.restored', { name }),
  });

  return (
    <ListRow
      icon="archive-outline"
      tone="neutral"
      title={name}
      trailing={
        <IconButton
          icon="restore"
          tone="primary"
          label={t('locations.restore', { name })}
          loading={isRestoring}
          onPress={restoreLocation}
        />
      }
    />
  );
}
