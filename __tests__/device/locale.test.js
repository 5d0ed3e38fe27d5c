import { findBestLanguageTag } from 'react-native-localize';
import { locale } from '../../src/device/locale';

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getTimeZone: () => 'Europe/Vienna',
}));

test('getLanguage returns the best match among the supported languages', () => {
  findBestLanguageTag.mockReturnValueOnce({ languageTag: 'de', isRTL: false });

  expect(locale.getLanguage()).toBe('de');
  expect(findBestLanguageTag).toHaveBeenCalledWith(['en', 'de']);
});

test('getLanguage returns English if no language of the phone is supported', () => {
  findBestLanguageTag.mockReturnValueOnce(undefined);

  expect(locale.getLanguage()).toBe('en');
});

test('getTimeZone returns the time zone of the phone', () => {
  expect(locale.getTimeZone()).toBe('Europe/Vienna');
});
