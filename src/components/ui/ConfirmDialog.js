import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { Button } from './Button';
import { Column } from './Column';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

/** `title` names the object, `message` the consequence, and `confirmLabel` is a verb. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Overlay
      label={title}
      justify="center"
      panelStyle={styles.dialog}
      onClose={onClose}
    >
      <ScrollArea contentStyle={styles.content}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="secondaryText">{message}</Text>
        {children}
        <Column gap="sm" style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={onClose}
          />
        </Column>
      </ScrollArea>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  buttons: { marginTop: spacing.xs },
});
