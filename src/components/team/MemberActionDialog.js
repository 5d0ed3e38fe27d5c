import { INVITE_LIFETIME_DAYS } from '@nextword/domain/invites';
import { useTranslation } from 'react-i18next';
import { useFunctionAction } from '../../hooks/useFunctionAction';
import { useSelector } from '../../hooks/useSync';
import { Banner, ConfirmDialog } from '../ui';

/** Asks for confirmation, then calls `action.functionName` for `action.member`. */
export function MemberActionDialog({ action, onClose }) {
  const { functionName, isDestructive, member } = action;
  const { t } = useTranslation();
  const isOwnMember = useSelector(state => state.memberId === member.id);
  const getText = key =>
    t(`memberActions.${functionName}.${key}`, {
      name: member.name,
      email: member.email,
      dayCount: INVITE_LIFETIME_DAYS,
    });
  const [runAction, isRunning] = useFunctionAction({
    functionName,
    input: { memberId: member.id },
    successMessage: getText('success'),
    onSuccess: onClose,
  });

  return (
    <ConfirmDialog
      title={getText('title')}
      message={getText('message')}
      confirmLabel={getText('confirm')}
      destructive={isDestructive}
      loading={isRunning}
      onConfirm={runAction}
      onClose={onClose}
    >
      {isOwnMember && <Banner message={t('staff.disableSelfWarning')} />}
    </ConfirmDialog>
  );
}
