import { useState } from 'react';
import { Button, Sheet } from '../ui';
import { DiscardDialog } from './DiscardDialog';

/** A sheet that holds a form of useSaveForm. Closing a changed form asks first. */
export function FormSheet({ form, saveLabel, onClose, ...sheetProps }) {
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  function requestClose() {
    if (form.isSaving) {
      return;
    }
    if (form.isDirty) {
      setIsDiscardDialogOpen(true);
    } else {
      onClose();
    }
  }

  return (
    <>
      <Sheet
        footer={
          <Button
            label={saveLabel}
            loading={form.isSaving}
            onPress={form.submit}
          />
        }
        onClose={requestClose}
        {...sheetProps}
      />
      {isDiscardDialogOpen && (
        <DiscardDialog
          onConfirm={onClose}
          onClose={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </>
  );
}
