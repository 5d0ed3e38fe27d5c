import { addDays, getCalendarDate } from '@nextword/domain/dates';
import { signInToDemoPractice } from '../browser/signInToDemoPractice.js';

async function enterRange({ t, press, fill }, startDate, endDate) {
  await fill(t('dateRange.startDate'), startDate);
  await fill(t('dateRange.endDate'), endDate);
  await press(t('dateRange.apply'));
}

export async function runScenario(preview, capture) {
  const { app, t, press } = preview;
  const today = getCalendarDate(Date.now(), 'Europe/Berlin');
  const openRangeSheet = () => press(new RegExp(`^${t('dateRange.title')}:`));
  await signInToDemoPractice(preview);
  await press(t('titles.more'), 'tab');
  await press(new RegExp(t('titles.statistics')));
  await capture('six-months');
  await app
    .getByText(t('archiveReasons.other'), { exact: true })
    .scrollIntoViewIfNeeded();
  await capture('six-months-end');

  await openRangeSheet();
  await capture('presets');
  await press(t('dateRange.options.last12Months'), 'radio');
  await capture('twelve-months');

  await openRangeSheet();
  await press(t('dateRange.options.custom'), 'radio');
  await enterRange(preview, today, addDays(today, -1));
  await capture('range-error');
  await enterRange(preview, addDays(today, -1000), today);
  await capture('long-range');

  await openRangeSheet();
  await press(t('dateRange.options.custom'), 'radio');
  await enterRange(preview, '2020-01-01', '2020-03-31');
  await capture('empty-range');
}
