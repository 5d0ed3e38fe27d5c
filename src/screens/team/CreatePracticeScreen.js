import { newPracticeSchema } from '@nextword/domain/signInSchemas';
import { useTranslation } from 'react-i18next';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { FormTextField } from '../../components/forms';
import { CenteredLayout } from '../../components/layout';
import { Button, Card, LinkButton } from '../../components/ui';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useDevice } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

export function CreatePracticeScreen() {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const { locale } = useDevice();
  const form = useSaveForm({
    schema: newPracticeSchema,
    defaultValues: { practiceName: '', locationName: '', memberName: '' },
    save: values =>
      session.signInWith('createPractice', {
        ...values,
        language: i18n.language,
        timeZone: locale.getTimeZone(),
      }),
  });

  return (
    <CenteredLayout
      footer={
        <LinkButton label={t('common.signOut')} onPress={session.signOut} />
      }
    >
      <AuthHeading
        title={t('createPractice.title')}
        message={t('createPractice.message')}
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
          label={t('createPractice.memberName')}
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
