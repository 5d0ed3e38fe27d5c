import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, shadows, sizes, spacing, useColors } from '../../theme';
import { Icon } from './Icon';
import { InlineIconButton } from './InlineIconButton';
import { LinkButton } from './LinkButton';
import { Row } from './Row';
import { Text } from './Text';

const TONE_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export function Toast({ message, tone, action, onClose }) {
  const { t } = useTranslation();
  const colors = useColors();

  function runAction() {
    onClose();
    action.onPress();
  }

  return (
    <Row
      style={[
        styles.toast,
        {
          backgroundColor: colors[`${tone}Container`],
          borderColor: colors[tone],
        },
      ]}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Text
        variant="bodyStrong"
        color={tone}
        role="alert"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <LinkButton label={action.label} color="text" onPress={runAction} />
      )}
      <InlineIconButton
        icon="close"
        label={t('common.dismiss')}
        color={tone}
        onPress={onClose}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: sizes.formWidth,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
});
