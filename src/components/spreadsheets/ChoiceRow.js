import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Column, OptionSheet, Row, Text } from '../ui';

/** A row whose chip shows the chosen one of `options` and opens an OptionSheet. */
export function ChoiceRow({
  title,
  subtitle,
  options,
  value,
  disabled,
  onChange,
}) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label =
    options.find(option => option.value === value)?.label ??
    t('importPreview.choose');
  return (
    <Row gap="md">
      <Column fill>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      <Column style={styles.choice}>
        <Chip
          label={label}
          aria-label={`${title}: ${label}`}
          trailingIcon="chevron-down"
          selected={Boolean(value)}
          disabled={disabled}
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={nextValue => nextValue !== value && onChange(nextValue)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { maxWidth: '58%' },
});
