import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useContentPadding } from './ContentArea';

// With FlashList's default, a new first row is inserted above the visible area.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

function RowSeparator() {
  return <View style={styles.separator} />;
}

function getItemId(item) {
  return item.id;
}

/** The body of a screen that is a virtualised list. Other props go to the FlashList. */
export function ContentList({ header, extraBottomPadding = 0, ...listProps }) {
  const padding = useContentPadding();
  return (
    <FlashList
      keyExtractor={getItemId}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        ...padding,
        paddingBottom: padding.paddingBottom + extraBottomPadding,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  separator: { height: spacing.sm },
});
