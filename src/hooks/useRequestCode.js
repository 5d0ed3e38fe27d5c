import { useTranslation } from 'react-i18next';
import { useApi } from './useServices';

export function useRequestCode() {
  const { i18n } = useTranslation();
  const api = useApi();
  return email =>
    api.callFunction('requestCode', { email, language: i18n.language });
}
