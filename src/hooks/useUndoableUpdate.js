import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';
import { selectDocument } from '../store/documentSelectors';
import { AppError } from '../utils/AppError';
import { useAsyncAction } from './useAsyncAction';
import { useSync } from './useSync';
import { useToast } from './useToast';

/** Returns `update(document, fields, message)` for a one-tap action. Its toast offers Undo. */
export function useUndoableUpdate(collectionName) {
  const { t } = useTranslation();
  const sync = useSync();
  const toast = useToast();

  const [restoreFields] = useAsyncAction((id, fields) => {
    const document = selectDocument(sync.store.getState(), collectionName, id);
    if (!document) {
      throw new AppError(
        'not_found',
        `Document ${collectionName}/${id} is not cached`,
      );
    }
    return sync.updateDocument(collectionName, document, fields);
  });

  const [updateDocument] = useAsyncAction(async (document, fields, message) => {
    const previousFields = pick(document, Object.keys(fields));
    await sync.updateDocument(collectionName, document, fields);
    toast.showSuccess(message, {
      label: t('patientRecords.undo'),
      onPress: () => restoreFields(document.id, previousFields),
    });
  });

  return updateDocument;
}
