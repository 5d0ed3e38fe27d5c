import { useTranslation } from 'react-i18next';
import { ContentArea, StackLayout } from '../../components/layout';
import { DeleteAccountRow } from '../../components/privacy/DeleteAccountRow';
import {
  Card,
  Column,
  IconTile,
  ListCard,
  Row,
  SectionTitle,
  Text,
} from '../../components/ui';
import { useSessionState } from '../../hooks/useSession';

const SECTION_ICONS = {
  controller: 'domain',
  memberData: 'account-outline',
  patientData: 'clipboard-text-outline',
  storage: 'server-outline',
  phone: 'cellphone-lock',
  tracking: 'eye-off-outline',
  retention: 'calendar-clock-outline',
  rights: 'scale-balance',
};

// These accounts cannot open Settings, where a member deletes theirs.
const STATUSES_WITHOUT_MEMBERSHIP = ['noPractice', 'disabled'];

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  const status = useSessionState(state => state.status);

  return (
    <StackLayout title={t('titles.privacyNotice')}>
      <ContentArea>
        {Object.entries(SECTION_ICONS).map(([sectionName, icon]) => (
          <Card key={sectionName}>
            <Row gap="md">
              <IconTile icon={icon} />
              <Column fill>
                <SectionTitle title={t(`privacyNotice.${sectionName}.title`)} />
              </Column>
            </Row>
            <Text selectable>{t(`privacyNotice.${sectionName}.text`)}</Text>
          </Card>
        ))}
        {STATUSES_WITHOUT_MEMBERSHIP.includes(status) && (
          <ListCard>
            <DeleteAccountRow />
          </ListCard>
        )}
      </ContentArea>
    </StackLayout>
  );
}
