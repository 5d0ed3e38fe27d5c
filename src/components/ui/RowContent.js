import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from './Row';
import { TextColumn } from './TextColumn';

/** Fills a row with text. `trailing` moves below it when less than `minTextWidth` would remain. */
export function RowContent({ minTextWidth = 100, trailing, children }) {
  return (
    <Row wrap gap="md" style={styles.content}>
      <TextColumn minWidth={minTextWidth}>{children}</TextColumn>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, rowGap: spacing.xs },
});
