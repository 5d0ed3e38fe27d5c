import { DividedList } from './DividedList';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

/** Picks one of `options`, a list of `{ value, label, description }`, and closes. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <DividedList>
        {options.map(option => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            selected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
