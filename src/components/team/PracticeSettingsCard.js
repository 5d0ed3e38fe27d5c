export function PracticeSettingsCard() {
  return null;
}
