import { useTranslation } from 'react-i18next';
import { AdminOnly, StackLayout } from '../../components/layout';
import { TimeZoneList } from '../../components/team/TimeZoneList';

export function TimeZoneScreen() {
  const { t } = useTranslation();
  const title = t('timeZone.title');
  return (
    <AdminOnly title={title}>
      <StackLayout title={title}>
        <TimeZoneList />
      </StackLayout>
    </AdminOnly>
  );
}
