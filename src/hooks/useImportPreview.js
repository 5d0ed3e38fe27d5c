import { assignColumnField } from '@nextword/domain/importMapping';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAsyncAction } from './useAsyncAction';
import { useWorkbookCall } from './useWorkbookCall';

/**
 * Has the server parse `file`, and again after each change to its layout. `error` is the failure of
 * the first request. A later one shows a toast and keeps the previous preview.
 */
export function useImportPreview(file) {
  const callFunction = useWorkbookCall();
  const [{ preview, layout = {}, error }, setState] = useState({});

  const [loadPreview, isLoading] = useAsyncAction(async (nextLayout = {}) => {
    try {
      const result = await callFunction('previewImport', {
        base64: file.base64,
        ...nextLayout,
      });
      setState({ preview: result, layout: nextLayout });
    } catch (requestError) {
      if (preview) {
        throw requestError;
      }
      setState({ error: requestError });
    }
  });

  const loadFirstPreview = useEffectEvent(loadPreview);
  useEffect(() => {
    loadFirstPreview();
  }, []);

  function setColumnField(letter, field) {
    const columnFields = Object.fromEntries(
      preview.columns.map(column => [column.letter, column.field]),
    );
    return loadPreview({
      ...layout,
      columnFields: assignColumnField(columnFields, letter, field),
    });
  }

  function mapRemainingColumnsToNotes() {
    const columnFields = Object.fromEntries(
      preview.columns.map(column => [column.letter, column.field ?? 'notes']),
    );
    return loadPreview({ ...layout, columnFields });
  }

  return {
    preview,
    error,
    isLoading,
    isLayoutChanged: Object.keys(layout).length > 0,
    retry: () => loadPreview(),
    actions: {
      setColumnField,
      mapRemainingColumnsToNotes,
      setSheetName: sheetName => loadPreview({ sheetName }),
      setHeaderRowNumber: headerRowNumber =>
        loadPreview({ sheetName: preview.sheetName, headerRowNumber }),
      setDateOrder: (letter, dateOrder) =>
        loadPreview({
          ...layout,
          dateOrders: { ...layout.dateOrders, [letter]: dateOrder },
        }),
    },
  };
}
