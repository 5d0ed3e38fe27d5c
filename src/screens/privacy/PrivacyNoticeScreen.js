import { useTranslation } from 'react-i18next';
import { ContentArea, StackLayout } from '../../components/layout';
import {
  Card,
  Column,
  IconTile,
  Row,
  SectionTitle,
  Text,
} from '../../components/ui';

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

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();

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
      </ContentArea>
    </StackLayout>
  );
}
