import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { DividedList } from './DividedList';

/** A card that holds only rows. */
export function ListCard({ children }) {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
