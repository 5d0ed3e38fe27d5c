import { isAdmin } from '@nextword/domain/access';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/app/MenuRow';
import { ContentArea, TabLayout } from '../../components/layout';
import {
  Avatar,
  Badge,
  Card,
  GroupLabel,
  ListCard,
  ListRow,
} from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { selectActiveLocations } from '../../store/locationSelectors';
import {
  selectActiveMembers,
  selectMember,
  selectPractice,
} from '../../store/practiceSelectors';

export function MoreScreen() {
  const { t } = useTranslation();
  const member = useSelector(selectMember);
  const practice = useSelector(selectPractice);
  const memberCount = useSelector(selectActiveMembers).length;
  const locationCount = useSelector(selectActiveLocations).length;

  return (
    <TabLayout title={t('titles.more')} showLocation={false}>
      <ContentArea>
        <Card>
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={practice.name}
            trailing={
              <Badge tone="primary" label={t(`roles.${member.role}`)} />
            }
          />
        </Card>
        <GroupLabel>{t('more.practice')}</GroupLabel>
        <ListCard>
          <MenuRow
            icon="chart-bar"
            title={t('titles.statistics')}
            routeName="Statistics"
          />
          {isAdmin(member) && (
            <MenuRow
              icon="file-excel-outline"
              title={t('titles.importExport')}
              routeName="ImportExport"
            />
          )}
          <MenuRow
            icon="account-group-outline"
            title={t('titles.staff')}
            routeName="Staff"
            count={memberCount}
          />
          {isAdmin(member) && (
            <MenuRow
              icon="map-marker-outline"
              title={t('titles.locations')}
              routeName="Locations"
              count={locationCount}
            />
          )}
        </ListCard>
        <GroupLabel>{t('more.privacyAndApp')}</GroupLabel>
        <ListCard>
          <MenuRow
            icon="shield-check-outline"
            title={t('titles.dataProtection')}
            routeName="DataProtection"
          />
          {isAdmin(member) && (
            <MenuRow
              icon="history"
              title={t('titles.auditLog')}
              routeName="AuditLog"
            />
          )}
          <MenuRow
            icon="cog-outline"
            title={t('titles.settings')}
            routeName="Settings"
          />
        </ListCard>
      </ContentArea>
    </TabLayout>
  );
}
