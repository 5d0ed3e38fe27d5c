import { useNavigation } from '@react-navigation/native';
import { ListRow, Text } from '../ui';

/** A ListRow that opens the route `routeName`. */
export function MenuRow({ routeName, count, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      showChevron
      aria-label={rowProps.title}
      trailing={
        count !== undefined && <Text color="secondaryText">{count}</Text>
      }
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}
