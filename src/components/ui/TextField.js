import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, sizes, spacing, textStyles, useColors } from '../../theme';
import { Field } from './Field';
import { useKeepInView } from './useKeepInView';

/** `trailing` is an icon or a button inside the field. Other props go to the TextInput. */
export function TextField({
  label,
  hint,
  error,
  trailing,
  onBlur,
  ...inputProps
}) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const viewProps = useKeepInView(isFocused);
  const idleBorderColor = isFocused ? colors.primary : colors.outline;
  const boxColors = {
    borderColor: error ? colors.error : idleBorderColor,
    backgroundColor: inputProps.readOnly
      ? colors.neutralContainer
      : colors.surface,
  };

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error} {...viewProps}>
      <View
        style={[
          styles.box,
          (isFocused || error) && styles.emphasizedBox,
          boxColors,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint || undefined}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  emphasizedBox: { padding: 0, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    padding: spacing.md,
    fontSize: textStyles.bodyLarge.fontSize,
  },
  // maxHeight keeps the caret of a long text above the keyboard of a small phone.
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
  trailing: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
