import { ActivityIndicator } from 'react-native-paper';
import { ListRow } from '../ui';

/** A ListRow that shows a spinner and ignores presses while `loading`. */
export function ActionRow({ loading = false, onPress, ...rowProps }) {
  return (
    <ListRow
      aria-label={rowProps.title}
      aria-busy={loading}
      showChevron={!loading}
      trailing={loading && <ActivityIndicator size={20} aria-hidden />}
      onPress={() => !loading && onPress()}
      {...rowProps}
    />
  );
}
