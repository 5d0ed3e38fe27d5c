import { CODE_LENGTH } from '@nextword/domain/signInSchemas';
import times from 'lodash/times';
import { StyleSheet, TextInput, View } from 'react-native';
import { radii, sizes, useColors } from '../../theme';
import { Row, Text } from '../ui';
import { useKeepInView } from '../ui/useKeepInView';

/** A whole code that is pasted or autofilled after `previousCode` replaces it. */
function parseCode(text, previousCode) {
  const digits = text.replace(/\D/g, '');
  const isCodeAppended =
    digits.startsWith(previousCode) &&
    digits.length >= previousCode.length + CODE_LENGTH;
  const startIndex = isCodeAppended ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}

/** Shows one box per digit. One invisible input covers them, so that paste and autofill work. */
export function CodeInput({ label, value, onChange }) {
  const colors = useColors();
  const viewProps = useKeepInView(true);
  const activeBoxStyle = [
    styles.activeBox,
    { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  ];
  return (
    <View {...viewProps}>
      <Row aria-hidden>
        {times(CODE_LENGTH, index => (
          <View
            key={index}
            style={[
              styles.box,
              { borderColor: colors.outline },
              index === value.length && activeBoxStyle,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(parseCode(text, value))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  activeBox: { borderWidth: 2 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
