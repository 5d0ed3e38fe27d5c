import { useRef, useState } from 'react';
import { useToast } from './useToast';

/** Returns `[run, isRunning]`. A failure shows a toast, and a call during a run is ignored. */
export function useAsyncAction(action) {
  const toast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State updates are asynchronous, so a double tap would pass a check of isRunning.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      toast.showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
