import xor from 'lodash/xor';
import { CheckboxIcon, DividedList } from '../ui';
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
            leading={<CheckboxIcon checked={isChecked} />}
            onPress={() => onChange(xor(checkedIds, [prescription.id]))}
          />
        );
      })}
    </DividedList>
  );
}
