import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { sizes } from '../../theme';
import { ContentArea, StackLayout } from '../layout';
import { Button } from '../ui';
import { DiscardDialog } from './DiscardDialog';

/** The frame of a screen that holds a form of useSaveForm. Leaving a changed form asks first. */
export function FormLayout({
  title,
  form,
  saveLabel,
  saveVariant,
  actions,
  children,
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(form.isDirty || form.isSaving, ({ data }) => {
    if (form.isSavedRef.current) {
      navigation.dispatch(data.action);
    } else if (!form.isSaving) {
      setBlockedAction(data.action);
    }
  });

  return (
    <StackLayout
      title={title}
      actions={actions}
      footer={
        <Button
          label={saveLabel}
          variant={saveVariant}
          loading={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      <ContentArea maxWidth={sizes.formWidth}>{children}</ContentArea>
      {blockedAction && (
        <DiscardDialog
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </StackLayout>
  );
}
