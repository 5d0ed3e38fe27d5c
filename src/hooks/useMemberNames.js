import { useTranslation } from 'react-i18next';
import { selectMembersById } from '../store/practiceSelectors';
import { useSelector } from './useSync';

/** Returns `getMemberName(memberId)`, which also covers a member who deleted their account. */
export function useMemberNames() {
  const { t } = useTranslation();
  const membersById = useSelector(selectMembersById);
  return memberId =>
    membersById.get(memberId)?.name ?? t('common.formerMember');
}
