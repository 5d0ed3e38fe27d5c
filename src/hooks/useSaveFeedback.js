import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from './useToast';

/**
 * Returns a function that shows the toast for the result of a form's mutation. Its optional
 * `action`, `{ label, onPress }`, is offered unless the result is a conflict.
 */
export function useSaveFeedback() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();

  return function showSaveFeedback({ status }, successMessage, action) {
    if (status === 'conflict') {
      toast.showWarning(t('saveFeedback.conflict'), {
        label: t('saveFeedback.review'),
        onPress: () => navigation.navigate('ReviewChanges'),
      });
    } else {
      toast.showSuccess(
        status === 'queued' ? t('saveFeedback.queued') : successMessage,
        action,
      );
    }
  };
}
