import { Icon } from './Icon';

export function CheckboxIcon({ checked }) {
  return (
    <Icon
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={checked ? 'primary' : 'outline'}
    />
  );
}
