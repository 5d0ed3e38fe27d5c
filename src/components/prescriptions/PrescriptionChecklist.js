import xor from 'lodash/xor';
import { DividedList, Icon } from '../ui';
import { PrescriptionRow } from './PrescriptionRow';

export function PrescriptionChecklist({ prescriptions, checkedIds, onChange }) {
  return (
    <DividedList>
      {prescriptions.map(prescription => {
        const isChecked = checkedIds.includes(prescription.id);
        return (
          <PrescriptionRow
            key={prescription.id}
            prescription={prescription}
            role="checkbox"
            aria-checked={isChecked}
            leading={
              <Icon
                name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={26}
                color={isChecked ? 'primary' : 'outline'}
              />
            }
            onPress={() => onChange(xor(checkedIds, [prescription.id]))}
          />
        );
      })}
    </DividedList>
  );
}
