import { useAsyncAction } from './useAsyncAction';
import { useDevice } from './useServices';

/** Returns `[pickWorkbook, isPicking]`. `onPicked` receives `{ fileName, base64 }`. */
export function useWorkbookPicker(onPicked) {
  const { files } = useDevice();
  return useAsyncAction(async () => {
    const file = await files.pickWorkbook();
    if (file) {
      onPicked(file);
    }
  });
}
