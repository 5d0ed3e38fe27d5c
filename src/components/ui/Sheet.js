import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useColors } from '../../theme';
import { Column } from './Column';
import { InlineIconButton } from './InlineIconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { useBottomPadding } from './useBottomPadding';

/** A bottom sheet that is open for as long as it is rendered. `footer` does not scroll. */
export function Sheet({ title, subtitle, footer, onClose, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { paddingBottom, keyboardVerticalOffset } = useBottomPadding();
  return (
    <Overlay
      label={title}
      justify="flex-end"
      panelStyle={[styles.sheet, { paddingBottom }]}
      keyboardVerticalOffset={keyboardVerticalOffset}
      onClose={onClose}
    >
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
      <Row style={styles.header}>
        <Column fill>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {Boolean(subtitle) && <Text color="secondaryText">{subtitle}</Text>}
        </Column>
        <InlineIconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
        />
      </Row>
      <ScrollArea contentStyle={styles.content}>{children}</ScrollArea>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: sizes.formWidth,
    maxHeight: '85%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
  },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
