import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

/** Takes the props of ListRow. */
export function SwitchRow({ title, value, disabled, onChange, ...props }) {
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
        />
      }
      {...props}
    />
  );
}
