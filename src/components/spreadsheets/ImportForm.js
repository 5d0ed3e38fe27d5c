import { hasNameFields } from '@nextword/domain/importMapping';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useImportForm } from '../../hooks/useImportForm';
import { FormCheckboxField, FormLayout } from '../forms';
import { Banner } from '../ui';
import { ColumnOrderCard } from './ColumnOrderCard';
import { ColumnsCard } from './ColumnsCard';
import { ImportFileCard } from './ImportFileCard';
import { ImportLocationsCard } from './ImportLocationsCard';
import { ImportProgress } from './ImportProgress';
import { RowReportsCard } from './RowReportsCard';

/** Shows the result of useImportPreview, and imports it once the admin confirms. */
export function ImportForm({
  fileName,
  preview,
  isLoading,
  isLayoutChanged,
  actions,
  onImported,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patients, columns } = preview;
  const { form, importId, isImporting, unmatchedGroups } = useImportForm(
    patients,
    onImported,
  );
  const hasNames = hasNameFields(columns.map(column => column.field));
  const hasPatients = patients.length > 0;

  const layoutProps = {
    title: t('importPreview.title'),
    saveLabel: hasPatients
      ? t('importPreview.submit', { count: patients.length })
      : t('common.close'),
    saveVariant: hasPatients ? 'primary' : 'neutral',
    form: {
      ...form,
      isDirty: form.isDirty || isLayoutChanged,
      isSaving: form.isSaving || isLoading,
      submit: hasPatients ? form.submit : navigation.goBack,
    },
  };

  if (isImporting) {
    return (
      <FormLayout {...layoutProps} title={t('importProgress.screenTitle')}>
        <ImportProgress importId={importId} totalCount={patients.length} />
      </FormLayout>
    );
  }
  return (
    <FormLayout {...layoutProps}>
      <ImportFileCard
        fileName={fileName}
        preview={preview}
        actions={actions}
        disabled={isLoading}
      />
      {preview.hasAdjacentLists && (
        <Banner message={t('importPreview.adjacentLists')} />
      )}
      {!hasNames && <Banner message={t('importPreview.namesRequired')} />}
      {hasNames && !hasPatients && (
        <Banner
          tone="primary"
          icon="information-outline"
          message={t('importPreview.nobodyToAdd')}
        />
      )}
      <ColumnsCard
        preview={preview}
        hasNames={hasNames}
        actions={actions}
        disabled={isLoading}
      />
      {columns.map(column => (
        <ColumnOrderCard
          key={column.letter}
          column={column}
          actions={actions}
          disabled={isLoading}
        />
      ))}
      {unmatchedGroups.length > 0 && (
        <ImportLocationsCard form={form} groups={unmatchedGroups} />
      )}
      {hasNames && <RowReportsCard preview={preview} />}
      {hasPatients && (
        <FormCheckboxField
          form={form}
          name="consent"
          label={t('importPreview.consent')}
        />
      )}
    </FormLayout>
  );
}
