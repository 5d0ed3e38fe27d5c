import { StyleSheet } from 'react-native';
import { Column, Logo, Text } from '../ui';

export function AuthHeading({ title, titleColor, message }) {
  return (
    <Column gap="md" align="center">
      <Logo />
      <Text variant="display" color={titleColor} role="heading" align="center">
        {title}
      </Text>
      <Text
        variant="bodyLarge"
        color="secondaryText"
        align="center"
        style={styles.message}
      >
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: 300 },
});
