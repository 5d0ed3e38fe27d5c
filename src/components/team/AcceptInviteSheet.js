import { newPracticeSchema } from '@nextword/domain/signInSchemas';
import { useTranslation } from 'react-i18next';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useSession } from '../../hooks/useSession';
import { TextFieldSheet } from '../forms';

const schema = newPracticeSchema.pick({ memberName: true });

/** `onRejected` reloads the list, because the invite can have been replaced or revoked. */
export function AcceptInviteSheet({ invite, onRejected, onClose }) {
  const { practiceId, inviteId, practiceName } = invite;
  const { t, i18n } = useTranslation();
  const session = useSession();

  async function acceptInvite({ memberName }) {
    try {
      await session.signInWith('acceptInvite', {
        practiceId,
        inviteId,
        memberName,
        language: i18n.language,
      });
    } catch (error) {
      onRejected();
      throw error;
    }
  }

  const form = useSaveForm({
    schema,
    defaultValues: { memberName: '' },
    save: acceptInvite,
  });
  return (
    <TextFieldSheet
      form={form}
      title={t('invites.joinTitle', { practiceName })}
      saveLabel={t('invites.join')}
      name="memberName"
      type="name"
      label={t('fields.memberName')}
      hint={t('settings.nameHint')}
      autoComplete="name"
      onClose={onClose}
    />
  );
}
