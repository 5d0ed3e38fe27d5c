import { WORKBOOK_TIMEOUT_SECONDS } from '@nextword/domain/spreadsheets';
import { useOnlineApi } from './useOnlineApi';

/** Returns `callFunction` with a timeout that allows for a workbook on a slow connection. */
export function useWorkbookCall() {
  const { callFunction } = useOnlineApi();
  return (functionName, input) =>
    callFunction(functionName, input, {
      timeoutMs: WORKBOOK_TIMEOUT_SECONDS * 1000,
    });
}
