import { IMPORT_FIELDS, NAME_FIELDS } from '@nextword/domain/importMapping';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../ui';
import { ChoiceRow } from './ChoiceRow';
import { HeaderRowChoice } from './HeaderRowChoice';
import { getColumnTitle, getFieldLabel } from './importText';
import { MappingNotices } from './MappingNotices';

// They identify a patient, so their columns are shown even while the card is collapsed.
const MAIN_FIELDS = [...NAME_FIELDS, 'birthDate'];

export function ColumnsCard({ preview, hasNames, actions, disabled }) {
  const { t } = useTranslation();
  const { columns } = preview;
  const [isExpanded, setIsExpanded] = useState(!hasNames);
  const showsAll = isExpanded || !hasNames;
  const visibleColumns = columns.filter(
    column =>
      showsAll || column.hasNameHeader || MAIN_FIELDS.includes(column.field),
  );
  const fieldOptions = [
    { value: null, label: t('importColumns.ignore') },
    ...IMPORT_FIELDS.map(field => ({
      value: field,
      label: getFieldLabel(t, field),
    })),
  ];
  const toggleAction = {
    label: isExpanded
      ? t('importColumns.showFewer')
      : t('importColumns.showAll', { columnCount: columns.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  function changeField(column, field) {
    setIsExpanded(true);
    actions.setColumnField(column.letter, field);
  }

  return (
    <Card title={t('importColumns.title')} action={hasNames && toggleAction}>
      {showsAll && (
        <HeaderRowChoice
          preview={preview}
          disabled={disabled}
          onChange={actions.setHeaderRowNumber}
        />
      )}
      {visibleColumns.map(column => (
        <ChoiceRow
          key={column.letter}
          title={getColumnTitle(t, column)}
          subtitle={joinDetails(...column.samples) || t('importColumns.empty')}
          options={fieldOptions}
          value={column.field}
          disabled={disabled}
          onChange={field => changeField(column, field)}
        />
      ))}
      {hasNames && (
        <MappingNotices
          columns={columns}
          disabled={disabled}
          onMapToNotes={actions.mapRemainingColumnsToNotes}
        />
      )}
    </Card>
  );
}
