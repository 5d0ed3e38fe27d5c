import { INVITE_LIFETIME_DAYS } from '@nextword/domain/invites';
import { useTranslation } from 'react-i18next';
import { FormLayout, FormTextField } from '../../components/forms';
import { AdminOnly, RecordGoneLayout } from '../../components/layout';
import { MemberAccessFields } from '../../components/team/MemberAccessFields';
import { Avatar, Card, ListRow } from '../../components/ui';
import { useMemberForm } from '../../hooks/useMemberForm';
import { useSelector } from '../../hooks/useSync';
import { selectMembersById } from '../../store/practiceSelectors';

/** Edits the access of the route parameter `memberId`, or sends an invite. */
export function MemberFormScreen({ route }) {
  const memberId = route.params?.memberId;
  const { t } = useTranslation();
  const member = useSelector(selectMembersById).get(memberId);
  const form = useMemberForm(member);
  const title = t(memberId ? 'memberForm.editTitle' : 'memberForm.inviteTitle');

  if (memberId && !member) {
    return <RecordGoneLayout title={title} />;
  }
  return (
    <AdminOnly title={title}>
      <FormLayout
        title={title}
        form={form}
        saveLabel={t(member ? 'common.save' : 'memberForm.send')}
      >
        <Card>
          {member ? (
            <ListRow
              leading={<Avatar name={member.name} />}
              title={member.name}
              subtitle={
                member.status === 'active'
                  ? member.email
                  : t(`memberStatuses.${member.status}`)
              }
            />
          ) : (
            <FormTextField
              form={form}
              name="email"
              type="email"
              enterKeyHint="done"
              label={t('fields.email')}
              hint={t('memberForm.emailHint', {
                dayCount: INVITE_LIFETIME_DAYS,
              })}
            />
          )}
        </Card>
        <MemberAccessFields form={form} />
      </FormLayout>
    </AdminOnly>
  );
}
