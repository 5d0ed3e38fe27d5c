import { useTranslation } from 'react-i18next';
import { Banner, Button, Divider, Text } from '../ui';
import { getColumnTitle } from './importText';

/** Says what the current mapping leaves out. */
export function MappingNotices({ columns, disabled, onMapToNotes }) {
  const { t } = useTranslation();
  const hasAddedDate = columns.some(column => column.field === 'addedDate');
  const filledColumns = columns.filter(column => column.samples.length > 0);
  const unmappedColumns = filledColumns.filter(column => column.field === null);
  const unmappedTitles = unmappedColumns.map(column =>
    getColumnTitle(t, column),
  );
  return (
    <>
      {unmappedColumns.some(column => column.hasNameHeader) && (
        <Banner message={t('importColumns.otherNames')} />
      )}
      {filledColumns.some(column => column.hasStatusHeader) && (
        <Banner message={t('importColumns.statusIgnored')} />
      )}
      {!hasAddedDate && <Banner message={t('importColumns.noAddedDate')} />}
      {unmappedTitles.length > 0 && (
        <>
          <Divider />
          <Text color="secondaryText">
            {t('importColumns.unmapped', { titles: unmappedTitles.join(', ') })}
          </Text>
          <Button
            compact
            variant="tonal"
            label={t('importColumns.mapToNotes')}
            disabled={disabled}
            onPress={onMapToNotes}
          />
        </>
      )}
    </>
  );
}
