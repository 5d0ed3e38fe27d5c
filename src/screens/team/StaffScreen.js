import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentArea, StackLayout } from '../../components/layout';
import { MemberActionDialog } from '../../components/team/MemberActionDialog';
import { MemberMenu } from '../../components/team/MemberMenu';
import { MemberRow } from '../../components/team/MemberRow';
import { Button, Column, GroupLabel, StatusMessage } from '../../components/ui';
import { useSelector } from '../../hooks/useSync';
import {
  selectIsAdmin,
  selectMembersById,
} from '../../store/practiceSelectors';
import { selectMembersByStatus } from '../../store/teamSelectors';

const STATUS_ORDER = ['invited', 'active', 'disabled'];

export function StaffScreen({ navigation }) {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
  const membersById = useSelector(selectMembersById);
  const membersByStatus = useSelector(selectMembersByStatus);
  const [menuMemberId, setMenuMemberId] = useState(null);
  const [selectedAction, setSelectedAction] = useState(null);
  const menuMember = membersById.get(menuMemberId);

  return (
    <StackLayout
      title={t('titles.staff')}
      footer={
        isAdmin && (
          <Button
            icon="account-plus-outline"
            label={t('memberForm.inviteTitle')}
            onPress={() => navigation.navigate('MemberForm')}
          />
        )
      }
    >
      <ContentArea>
        {STATUS_ORDER.filter(status => membersByStatus[status]).map(status => (
          <Column key={status} gap="sm">
            <GroupLabel>{t(`memberStatuses.${status}`)}</GroupLabel>
            {membersByStatus[status].map(member => (
              <MemberRow
                key={member.id}
                member={member}
                onPress={isAdmin ? () => setMenuMemberId(member.id) : undefined}
              />
            ))}
          </Column>
        ))}
        {isAdmin && membersById.size === 1 && (
          <StatusMessage
            icon="account-group-outline"
            title={t('staff.emptyTitle')}
            message={t('staff.emptyMessage')}
          />
        )}
      </ContentArea>
      {isAdmin && menuMember && (
        <MemberMenu
          member={menuMember}
          onSelectAction={setSelectedAction}
          onClose={() => setMenuMemberId(null)}
        />
      )}
      {isAdmin && selectedAction && (
        <MemberActionDialog
          action={selectedAction}
          onClose={() => setSelectedAction(null)}
        />
      )}
    </StackLayout>
  );
}
