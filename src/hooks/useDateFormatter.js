import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatter } from '../utils/createDateFormatter';
import { useCalendar } from './useSync';

export function useDateFormatter() {
  const { t, i18n } = useTranslation();
  const { today, timeZone } = useCalendar();
  const { language } = i18n;
  return useMemo(
    () => createDateFormatter({ t, language, today, timeZone }),
    [t, language, today, timeZone],
  );
}
