import {
  memberAccessSchema,
  newInviteSchema,
} from '@nextword/domain/memberSchemas';
import { useNavigation } from '@react-navigation/native';
import intersection from 'lodash/intersection';
import { useTranslation } from 'react-i18next';
import { selectActiveLocations } from '../store/locationSelectors';
import { useOnlineApi } from './useOnlineApi';
import { useSaveForm } from './useSaveForm';
import { useSelector } from './useSync';
import { useToast } from './useToast';

function buildFormValues(member, activeLocationIds) {
  return {
    email: member?.email ?? '',
    role: member?.role ?? 'staff',
    locationIds:
      activeLocationIds.length === 1 && member?.role !== 'staff'
        ? activeLocationIds
        : intersection(member?.locationIds, activeLocationIds),
  };
}

/** Returns the form that edits the access of `member`, or that sends an invite if it is undefined. */
export function useMemberForm(member) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { callFunction } = useOnlineApi();
  const activeLocationIds = useSelector(selectActiveLocations).map(
    ({ id }) => id,
  );

  return useSaveForm({
    schema: member ? memberAccessSchema : newInviteSchema,
    defaultValues: buildFormValues(member, activeLocationIds),
    save: values =>
      member
        ? callFunction('updateMember', { ...values, memberId: member.id })
        : callFunction('inviteMember', values),
    onSaved(result, { email }) {
      toast.showSuccess(
        member ? t('common.saved') : t('staff.inviteSent', { email }),
      );
      navigation.goBack();
    },
  });
}
