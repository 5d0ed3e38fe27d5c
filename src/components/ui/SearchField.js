import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { radii, sizes, spacing, textStyles, useColors } from '../../theme';
import { Icon } from './Icon';
import { InlineIconButton } from './InlineIconButton';
import { Row } from './Row';

export function SearchField({ placeholder, value, onChangeText }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <InlineIconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderWidth: 1, borderRadius: radii.round },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: textStyles.body.fontSize,
  },
});
