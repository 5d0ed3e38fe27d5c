import { getPresetRanges } from '@nextword/domain/dateRanges';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCalendar } from '../../hooks/useSync';
import { Chip, OptionSheet } from '../ui';
import { CustomRangeSheet } from './CustomRangeSheet';

/** `periodName` is a preset's name or 'custom'. `onChange` receives `{ name, customRange }`. */
export function DateRangeFilter({ periodName, range, onChange }) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatWithPattern } = useDateFormatter();
  const [openSheetName, setOpenSheetName] = useState(null);
  const periodNames = [...Object.keys(getPresetRanges(today)), 'custom'];
  const patternKey =
    periodName === 'custom'
      ? 'dates.dayMonthYearPattern'
      : 'statistics.monthYearPattern';
  const label = uniq(
    [range.startDate, range.endDate].map(date =>
      formatWithPattern(date, patternKey),
    ),
  ).join(' – ');
  const closeSheet = () => setOpenSheetName(null);

  function selectOption(name) {
    if (name === 'custom') {
      setOpenSheetName('custom');
    } else {
      onChange({ name });
    }
  }

  return (
    <>
      <Chip
        selected
        icon="calendar-range"
        label={label}
        aria-label={`${t('dateRange.title')}: ${label}`}
        onPress={() => setOpenSheetName('presets')}
      />
      {openSheetName === 'presets' && (
        <OptionSheet
          title={t('dateRange.title')}
          options={periodNames.map(value => ({
            value,
            label: t(`dateRange.options.${value}`),
          }))}
          value={periodName}
          onChange={selectOption}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'custom' && (
        <CustomRangeSheet
          range={range}
          onChange={customRange => onChange({ name: 'custom', customRange })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
