import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { Divider } from '../ui';
import { ChoiceRow } from './ChoiceRow';

export function HeaderRowChoice({ preview, disabled, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: 0, label: t('importColumns.noHeaderRow') },
    ...preview.topRows.map(({ rowNumber, samples }) => ({
      value: rowNumber,
      label: t('importRows.row', { rowNumber }),
      description: joinDetails(...samples),
    })),
  ];
  return (
    <>
      <ChoiceRow
        title={t('importColumns.headerRow')}
        subtitle={t('importColumns.headerRowHint')}
        options={options}
        value={preview.headerRowNumber}
        disabled={disabled}
        onChange={onChange}
      />
      <Divider />
    </>
  );
}
