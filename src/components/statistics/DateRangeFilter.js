import { getPresetRanges } from '@nextword/domain/dateRanges';
import findKey from 'lodash/findKey';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCalendar } from '../../hooks/useSync';
import { Chip, OptionSheet } from '../ui';
import { CustomRangeSheet } from './CustomRangeSheet';

export function DateRangeFilter({ range, onChange }) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatWithPattern } = useDateFormatter();
  const [openSheetName, setOpenSheetName] = useState(null);
  const presetRanges = getPresetRanges(today);
  const presetName = findKey(presetRanges, range);
  const patternKey = presetName
    ? 'statistics.monthYearPattern'
    : 'dates.dayMonthYearPattern';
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
      onChange(presetRanges[name]);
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
          options={[...Object.keys(presetRanges), 'custom'].map(value => ({
            value,
            label: t(`dateRange.options.${value}`),
          }))}
          value={presetName ?? 'custom'}
          onChange={selectOption}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'custom' && (
        <CustomRangeSheet
          range={range}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
