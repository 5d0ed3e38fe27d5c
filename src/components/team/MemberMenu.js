import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../ui';

const ACTIONS_BY_STATUS = {
  active: [
    {
      functionName: 'disableMember',
      icon: 'account-off-outline',
      isDestructive: true,
    },
  ],
  invited: [
    { functionName: 'resendInvite', icon: 'email-sync-outline' },
    {
      functionName: 'revokeInvite',
      icon: 'email-remove-outline',
      isDestructive: true,
    },
  ],
  disabled: [{ functionName: 'enableMember', icon: 'account-check-outline' }],
};

/** `onSelectAction` receives the `action` of MemberActionDialog. */
export function MemberMenu({ member, onSelectAction, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editAction = {
    icon: 'pencil-outline',
    label: t('memberForm.editTitle'),
    onPress: () => navigation.navigate('MemberForm', { memberId: member.id }),
  };
  const statusActions = ACTIONS_BY_STATUS[member.status].map(action => ({
    icon: action.icon,
    tone: action.isDestructive ? 'error' : 'primary',
    label: t(`memberActions.${action.functionName}.label`),
    onPress: () => onSelectAction({ ...action, member }),
  }));

  return (
    <ActionSheet
      title={member.name}
      actions={[editAction, ...statusActions]}
      onClose={onClose}
    />
  );
}
