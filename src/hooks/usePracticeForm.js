import { isTimeZone } from '@nextword/domain/dates';
import { newPracticeSchema } from '@nextword/domain/signInSchemas';
import { useTranslation } from 'react-i18next';
import { useSaveForm } from './useSaveForm';
import { useDevice } from './useServices';
import { useSession } from './useSession';
import { useToast } from './useToast';

// A phone can report an offset such as GMT+01:00, which the server rejects.
const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** Returns the form that creates a practice and opens it. */
export function usePracticeForm() {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const toast = useToast();
  const { locale } = useDevice();

  async function createPractice(values) {
    const timeZone = locale.getTimeZone();
    try {
      await session.signInWith('createPractice', {
        ...values,
        language: i18n.language,
        timeZone: isTimeZone(timeZone) ? timeZone : DEFAULT_TIME_ZONE,
      });
    } catch (error) {
      if (error.code !== 'already_in_practice') {
        throw error;
      }
      // The response to an earlier attempt was lost, or the user joined on another device.
      await session.signInWith('renewToken');
      toast.showWarning(t('errors.already_in_practice'));
    }
  }

  return useSaveForm({
    schema: newPracticeSchema,
    defaultValues: { practiceName: '', locationName: '', memberName: '' },
    save: createPractice,
  });
}
