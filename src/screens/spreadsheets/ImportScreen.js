import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminOnly, ContentArea, StackLayout } from '../../components/layout';
import { ImportFileError } from '../../components/spreadsheets/ImportFileError';
import { ImportForm } from '../../components/spreadsheets/ImportForm';
import { ImportSummary } from '../../components/spreadsheets/ImportSummary';
import { PlaceholderList } from '../../components/ui';
import { useImportPreview } from '../../hooks/useImportPreview';
import { sizes } from '../../theme';

/** Previews and imports the route parameter `file`, a `{ fileName, base64 }`. */
export function ImportScreen({ route }) {
  const { file } = route.params;
  const { t } = useTranslation();
  const { preview, error, isLoading, isLayoutChanged, retry, actions } =
    useImportPreview(file);
  const [result, setResult] = useState(null);
  const title = t('importPreview.title');

  return (
    <AdminOnly title={title}>
      {!preview && (
        <StackLayout title={title}>
          <ContentArea maxWidth={sizes.formWidth}>
            {error && !isLoading ? (
              <ImportFileError error={error} onRetry={retry} />
            ) : (
              <PlaceholderList count={3} height={140} />
            )}
          </ContentArea>
        </StackLayout>
      )}
      {preview && !result && (
        <ImportForm
          fileName={file.fileName}
          preview={preview}
          isLoading={isLoading}
          isLayoutChanged={isLayoutChanged}
          actions={actions}
          onImported={importResult => setResult(importResult)}
        />
      )}
      {result && <ImportSummary preview={preview} {...result} />}
    </AdminOnly>
  );
}
