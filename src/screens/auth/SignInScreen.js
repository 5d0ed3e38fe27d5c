import { signInSchema } from '@nextword/domain/signInSchemas';
import { useTranslation } from 'react-i18next';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { FormTextField } from '../../components/forms';
import { CenteredLayout } from '../../components/layout';
import { InviteNotice } from '../../components/team/InviteNotice';
import {
  Badge,
  Banner,
  Button,
  Card,
  Icon,
  LinkButton,
  Row,
  Text,
} from '../../components/ui';
import { useRequestCode } from '../../hooks/useRequestCode';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useSessionState } from '../../hooks/useSession';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const signOutReason = useSessionState(state => state.signOutReason);
  const form = useSaveForm({
    schema: signInSchema,
    defaultValues: { email: '' },
    save: ({ email }) => requestCode(email),
    onSaved: (result, { email }) => navigation.navigate('EnterCode', { email }),
  });

  return (
    <CenteredLayout
      footer={
        <LinkButton
          label={t('titles.privacyNotice')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      }
    >
      <AuthHeading
        title={t('common.appName')}
        titleColor="primary"
        message={t('signIn.tagline')}
      />
      <InviteNotice />
      {signOutReason && (
        <Banner message={t(`signIn.signedOut.${signOutReason}`)} />
      )}
      <Card gap="lg">
        <FormTextField
          form={form}
          name="email"
          type="email"
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={form.submit}
          label={t('signIn.email')}
          trailing={<Icon name="email-outline" color="secondaryText" />}
        />
        <Button
          label={t('signIn.submit')}
          loading={form.isSaving}
          onPress={form.submit}
        />
        <Text variant="caption" color="secondaryText" align="center">
          {t('signIn.hint')}
        </Text>
      </Card>
      <Row wrap justify="center">
        <Badge
          tone="primary"
          icon="cloud-off-outline"
          label={t('signIn.worksOffline')}
        />
        <Badge
          tone="primary"
          icon="shield-check-outline"
          label={t('signIn.noTracking')}
        />
      </Row>
    </CenteredLayout>
  );
}
