import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/app/MenuRow';
import { ContentArea, StackLayout } from '../../components/layout';
import { PatientRequestsCard } from '../../components/privacy/PatientRequestsCard';
import { PrivacySettings } from '../../components/privacy/PrivacySettings';
import { RetentionCard } from '../../components/privacy/RetentionCard';
import { Banner, GroupLabel, ListCard } from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import { selectIsAdmin } from '../../store/practiceSelectors';

export function DataProtectionScreen() {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);

  return (
    <StackLayout title={t('titles.dataProtection')}>
      <ContentArea>
        {isAdmin ? (
          <>
            <GroupLabel>{t('dataProtection.patientRequests')}</GroupLabel>
            <PatientRequestsCard />
            <GroupLabel>{t('dataProtection.retention')}</GroupLabel>
            <RetentionCard />
          </>
        ) : (
          <Banner
            icon="information-outline"
            tone="primary"
            message={t('dataProtection.staffHint')}
          />
        )}
        <PrivacySettings />
        {isAdmin && (
          <>
            <GroupLabel>{t('more.practice')}</GroupLabel>
            <ListCard>
              <MenuRow
                icon="domain-remove"
                tone="error"
                title={t('deletePractice.title')}
                titleColor="error"
                routeName="DeletePractice"
              />
            </ListCard>
          </>
        )}
      </ContentArea>
    </StackLayout>
  );
}
