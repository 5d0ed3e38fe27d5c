import {
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Switch, TextInput } from 'react-native';
import { IconButton } from '../../src/components/ui';
import { renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';

// The name and the role of each control to press, starting on the dashboard.
const STEPS = [
  ['Fill a slot'],
  ['Back'],
  ['Waiting list', 'tab'],
  ['Filter'],
  ['Close'],
  ['Add patient'],
  ['Back'],
  ['Mia Müller'],
  ['More actions'],
  ['Close'],
  ['Assign therapist'],
  ['Close'],
  ['Log contact'],
  ['Close'],
  ['Add prescription'],
  ['Back'],
  ['Back'],
  [/^Reminders/, 'tab'],
  ['Therapists', 'tab'],
  ['Lena Vogt'],
  ['Edit therapist'],
  ['Back'],
  ['Back'],
  ['Capacity planning', 'radio'],
  ['More', 'tab'],
  ['Statistics'],
  ['Back'],
  ['Import and export'],
  ['Back'],
  ['Staff'],
  ['Invite a colleague'],
  ['Back'],
  ['Back'],
  ['Locations'],
  ['Back'],
  ['Data protection'],
  ['Back'],
  ['Audit log'],
  ['Back'],
  ['Settings'],
];

// Every Pressable passes onClick to its host view, whatever its role.
function isControl({ type, props }) {
  return (
    type === 'TextInput' ||
    type === 'RCTSwitch' ||
    (type === 'View' && Boolean(props.onClick))
  );
}

// toHaveAccessibleName would accept the glyph of an icon, which screen readers skip.
function hasName(control) {
  const label = control.props['aria-label'] ?? control.props.accessibilityLabel;
  return Boolean(label) || within(control).queryAllByText(/\S/).length > 0;
}

function findUnnamedControlTypes() {
  return screen.UNSAFE_root.findAll(isControl)
    .filter(control => !isHiddenFromAccessibility(control) && !hasName(control))
    .map(control => control.type);
}

test('findUnnamedControlTypes reports an icon button, an input and a switch without labels', () => {
  render(
    <>
      <IconButton icon="plus" />
      <TextInput />
      <Switch />
    </>,
  );

  expect(findUnnamedControlTypes()).toEqual(['View', 'TextInput', 'RCTSwitch']);
});

test('every control on the main screens has an accessible name', async () => {
  const practice = await seedPractice();
  const patient = await practice.addPatient();
  await practice.addStaff();
  await practice.addTherapist();
  await practice.addPrescription(patient);
  await practice.addContact(patient, { reminderAt: Date.now() });
  const app = await renderSignedInApp(practice.admin);
  const problems = findUnnamedControlTypes().map(
    type => `${type} on the dashboard`,
  );

  for (const [name, role] of STEPS) {
    await app.press(name, role);
    await waitFor(() =>
      expect(app.queryAllByLabelText('Loading').length).toBe(0),
    );
    problems.push(
      ...findUnnamedControlTypes().map(
        type => `${type} after pressing ${name}`,
      ),
    );
  }

  expect(problems).toEqual([]);
}, 240000);
