import { useState } from 'react';
import { ActionRow } from './ActionRow';
import { PatientPickerSheet } from './PatientPickerSheet';

/** An ActionRow that first asks which patient it applies to. */
export function PatientPickerRow({ onSelect, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionRow onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && (
        <PatientPickerSheet
          title={rowProps.title}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
