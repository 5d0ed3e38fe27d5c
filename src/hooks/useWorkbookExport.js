import { useAsyncAction } from './useAsyncAction';
import { useDevice } from './useServices';
import { useWorkbookCall } from './useWorkbookCall';

/**
 * Returns `[exportWorkbook, isExporting]`. `exportWorkbook(functionName, input)` calls a function
 * that returns `{ fileName, base64 }` and opens the share sheet.
 */
export function useWorkbookExport() {
  const { files } = useDevice();
  const callFunction = useWorkbookCall();
  return useAsyncAction(async (functionName, input) =>
    files.shareWorkbook(await callFunction(functionName, input)),
  );
}
