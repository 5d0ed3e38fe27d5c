import xor from 'lodash/xor';
import { Chip } from './Chip';
import { Row } from './Row';

/** `options` is a list of `{ value, label, icon }`. With `multiple`, `value` is a list. */
export function ChipGroup({ options, value, onChange, multiple = false }) {
  return (
    <Row wrap>
      {options.map(option => {
        const isSelected = multiple
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={isSelected ? 'check' : option.icon}
            selected={isSelected}
            onPress={() =>
              onChange(multiple ? xor(value, [option.value]) : option.value)
            }
          />
        );
      })}
    </Row>
  );
}
