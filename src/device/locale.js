import { LANGUAGES } from '@nextword/domain/constants';
import { findBestLanguageTag, getTimeZone } from 'react-native-localize';

const DEFAULT_LANGUAGE = 'en';

export const locale = {
  getLanguage: () =>
    findBestLanguageTag(LANGUAGES)?.languageTag ?? DEFAULT_LANGUAGE,
  getTimeZone,
};
