import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** Takes the props of ListRow. */
export function RadioRow({ selected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      leading={
        <Icon
          name={selected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={selected ? 'primary' : 'outline'}
        />
      }
      {...props}
    />
  );
}
