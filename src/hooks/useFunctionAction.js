import { useAsyncAction } from './useAsyncAction';
import { useOnlineApi } from './useOnlineApi';
import { useToast } from './useToast';

/** Returns `[run, isRunning]` for a button that calls a function and reports the result in a toast. */
export function useFunctionAction({
  functionName,
  input,
  successMessage,
  onSuccess,
}) {
  const toast = useToast();
  const { callFunction } = useOnlineApi();
  return useAsyncAction(async () => {
    await callFunction(functionName, input);
    toast.showSuccess(successMessage);
    onSuccess?.();
  });
}
