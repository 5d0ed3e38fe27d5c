import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { FormTextField } from '../../components/forms';
import { CenteredLayout } from '../../components/layout';
import { AccountFooter } from '../../components/team/AccountFooter';
import { Button, Card, LinkButton } from '../../components/ui';
import { useInviteLink } from '../../hooks/useInviteLink';
import { usePracticeForm } from '../../hooks/usePracticeForm';

function openInvites(navigation) {
  navigation.navigate('Invites', { isRequested: true });
}

function useOpenInvitesOnNewLink(navigation) {
  const link = useInviteLink();
  const initialLinkRef = useRef(link);
  useEffect(() => {
    if (link && link !== initialLinkRef.current) {
      openInvites(navigation);
    }
  }, [link, navigation]);
}

export function CreatePracticeScreen({ navigation }) {
  const { t } = useTranslation();
  const form = usePracticeForm();
  useOpenInvitesOnNewLink(navigation);

  return (
    <CenteredLayout footer={<AccountFooter />}>
      <AuthHeading
        title={t('createPractice.title')}
        message={t('createPractice.message')}
      />
      <LinkButton
        label={t('createPractice.lookForInvites')}
        onPress={() => openInvites(navigation)}
      />
      <Card gap="lg">
        <FormTextField
          form={form}
          name="practiceName"
          type="name"
          nextName="locationName"
          label={t('createPractice.practiceName')}
        />
        <FormTextField
          form={form}
          name="locationName"
          type="name"
          nextName="memberName"
          label={t('createPractice.locationName')}
          hint={t('createPractice.locationHint')}
        />
        <FormTextField
          form={form}
          name="memberName"
          type="name"
          autoComplete="name"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
          label={t('fields.memberName')}
        />
        <Button
          label={t('createPractice.submit')}
          loading={form.isSaving}
          onPress={form.submit}
        />
      </Card>
    </CenteredLayout>
  );
}
