import { act, fireEvent, within } from '@testing-library/react-native';
import { renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';
import { seedPracticeAtNoon } from '../support/seedPracticeAtNoon';
import { setCurrentTime } from '../support/setCurrentTime';
import { enterDateRange, openStatistics } from '../support/statisticsActions';

async function seedHistory() {
  const practice = await seedPractice();
  const north = await practice.addLocation({ name: 'North' });
  const addedAt = Date.parse('2024-01-10');
  await Promise.all(
    [
      {
        addedAt,
        state: 'in_treatment',
        priority: 'urgent',
        placedAt: Date.parse('2024-03-10'),
      },
      { addedAt, state: 'archived', archivedAt: Date.parse('2024-02-01') },
      { addedAt, locationId: north.id },
    ].map(practice.addPatient),
  );
  return practice;
}

async function openFirstQuarter(member) {
  const app = await renderSignedInApp(member);
  await openStatistics(app);
  await enterDateRange(app, '01.01.2024', '31.03.2024');
  await app.findByText('1 Jan 2024 – 31 Mar 2024');
  return app;
}

function resumeAppAt(app, timestamp) {
  act(() => app.device.appState.setStatus('background'));
  setCurrentTime(timestamp);
  act(() => app.device.appState.setStatus('active'));
}

test('each chart has a text alternative with its figures', async () => {
  const app = await openFirstQuarter((await seedHistory()).admin);

  expect(
    app.getAllByRole('img').map(chart => chart.props['aria-label']),
  ).toEqual([
    'Jan 2024: 2, Feb 2024: 0, Mar 2024: 0',
    'Urgent: 1 · 50%, High: 0 · 0%, Normal: 1 · 50%',
    'Jan 2024: 0, Feb 2024: 0, Mar 2024: 1',
    'Treatment completed: 0 · 0%, Placed elsewhere: 0 · 0%, Unreachable: 0 · 0%, Withdrew: 1 · 100%, Other: 0 · 0%',
  ]);
});

test('an admin can include all locations', async () => {
  const app = await openFirstQuarter((await seedHistory()).admin);

  await app.press('Location: Centre');
  await app.press('All locations', 'radio');

  expect(await app.findByLabelText('New entries: 3')).toBeOnTheScreen();
});

test('staff see only their own location and cannot share a report', async () => {
  const practice = await seedHistory();
  const app = await openFirstQuarter(await practice.addStaff());

  expect(app.getByLabelText('New entries: 2')).toBeOnTheScreen();
  expect(app.queryByLabelText('Share as Excel report')).not.toBeOnTheScreen();
  await app.press('Location: Centre');
  expect(await app.findByRole('radio')).toHaveTextContent(/Centre/);
});

test('a preset with no placements shows no average', async () => {
  const app = await openFirstQuarter((await seedHistory()).admin);

  await app.press(/^Period:/);
  await app.press('Last 3 months', 'radio');

  expect(
    await app.findByLabelText('Average wait: —, Nobody was placed'),
  ).toBeOnTheScreen();
});

test('a preset includes the new day when the screen stays open overnight', async () => {
  const practice = await seedPracticeAtNoon();
  await practice.addPatient({ addedAt: practice.getTimestamp(0, '07:30') });
  const app = await renderSignedInApp(practice.admin);
  await openStatistics(app);
  resumeAppAt(app, practice.getTimestamp(-1, '18:00'));
  await app.findByLabelText('New entries: 0');

  resumeAppAt(app, practice.getTimestamp(0, '08:00'));

  expect(app.getByLabelText('New entries: 1')).toBeOnTheScreen();
});

test.each([
  [300, 'Feb'],
  [150, 'F'],
])(
  'a month chart %i wide labels February as %s',
  async (width, expectedLabel) => {
    const app = await openFirstQuarter((await seedHistory()).admin);
    const [chart] = app.getAllByRole('img');

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width } } });

    expect(within(chart).getByText(expectedLabel)).toBeOnTheScreen();
  },
);

test('a range that ends before it starts is refused', async () => {
  const app = await openFirstQuarter((await seedPractice()).admin);

  await enterDateRange(app, '01.04.2024', '31.03.2024');

  expect(
    await app.findByText('The end cannot be before the start.'),
  ).toBeOnTheScreen();
});

test('sharing the report offline says that it needs a connection', async () => {
  const app = await openFirstQuarter((await seedHistory()).admin);
  await act(async () => app.phone.setOnline(false));

  await app.press('Share as Excel report');

  expect(await app.findByText(/This needs a connection/)).toBeOnTheScreen();
});
