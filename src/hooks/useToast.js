import { redactError } from '@nextword/domain/redactError';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ToastContext } from '../components/ui/ToastHost';
import { AppError } from '../utils/AppError';
import { formatError } from '../utils/errorText';

export function useToast() {
  const { t } = useTranslation();
  const showToast = useContext(ToastContext);

  return useMemo(
    () => ({
      /** `action` is an optional `{ label, onPress }`. */
      showSuccess: (message, action) =>
        showToast({ tone: 'success', message, action }),
      showWarning: (message, action) =>
        showToast({ tone: 'warning', message, action }),
      showError(error) {
        if (!(error instanceof AppError)) {
          console.error(redactError(error));
        }
        showToast({ tone: 'error', message: formatError(t, error) });
      },
    }),
    [showToast, t],
  );
}
