import { useTranslation } from 'react-i18next';
import { useDevice } from './useServices';
import { useToast } from './useToast';

/** Each function resolves with whether the phone had an app for the link. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();

  async function openUrl(url, failureMessage) {
    try {
      await links.openUrl(url);
      return true;
    } catch {
      toast.showWarning(failureMessage);
      return false;
    }
  }

  return {
    dialNumber: phone =>
      openUrl(
        `tel:${phone.replace(/ /g, '')}`,
        t('links.cannotCall', { phone }),
      ),
    composeEmail: email =>
      openUrl(
        `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
        t('links.cannotEmail', { email }),
      ),
  };
}
