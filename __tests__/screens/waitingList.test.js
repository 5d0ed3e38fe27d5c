import { fireEvent } from '@testing-library/react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { findListRows } from '../support/findListRows';
import { renderSignedInApp } from '../support/renderApp';
import { seedPractice } from '../support/seedPractice';

let app;

beforeEach(async () => {
  const practice = await seedPractice();
  await practice.addPatient({
    firstName: 'Mia',
    lastName: 'Müller',
    priority: 'high',
  });
  await practice.addPatient({ firstName: 'Karl', lastName: 'Brandt' });
  await practice.addPatient({
    firstName: 'Elif',
    lastName: 'Demir',
    state: 'place_found',
  });
  await practice.addPatient({
    firstName: 'Paul',
    lastName: 'Winter',
    state: 'archived',
  });
  app = await renderSignedInApp(practice.admin);
});

test('a dashboard card opens its tab', async () => {
  await app.press('Place found: 1');

  expect(await app.findByRole('tab', { name: 'Place found' })).toBeSelected();
  expect(await app.findByTestId('patient-row')).toHaveTextContent(/Elif Demir/);
});

describe('on the list', () => {
  beforeEach(() => app.press('Waiting list', 'tab'));

  test('All leaves out archived patients', async () => {
    await app.press('All', 'tab');

    expect(await app.findByText(/^3 patients ·/)).toBeOnTheScreen();
  });

  test('the search narrows the list', async () => {
    await app.fill('Search', 'mueller');

    expect(await app.findByTestId('patient-row')).toHaveTextContent(
      /Mia Müller/,
    );
  });

  test('a search with no result offers to search the archive', async () => {
    await app.fill('Search', 'winter');

    await app.press('Search the archive');

    expect(await app.findByText('Paul Winter')).toBeOnTheScreen();
  });

  test('the priority filter narrows the list', async () => {
    await app.press('Filter');
    await app.press('Normal', 'checkbox');
    await app.press('Show 1 patient');

    expect(await app.findByTestId('patient-row')).toHaveTextContent(
      /Karl Brandt/,
    );
  });

  test('a banner names the active filter and clears it', async () => {
    await app.press('Filter');
    await app.press('High', 'checkbox');
    await app.press('Show 1 patient');
    await app.findByText('Only: High');

    await app.press('Clear filters');

    expect(await app.findByText(/^2 patients ·/)).toBeOnTheScreen();
  });

  test('a filter that hides every search result is still named', async () => {
    await app.press('Filter');
    await app.press('High', 'checkbox');
    await app.press('Show 1 patient');

    await app.fill('Search', 'brandt');

    await app.findByText('No match');
    expect(app.getByText('Only: High')).toBeOnTheScreen();
  });

  test('the list can be sorted by last name', async () => {
    await app.press('Sort');
    await app.press('Last name', 'radio');

    const [firstRow] = await findListRows(app, 'patient-row');
    expect(firstRow).toHaveTextContent(/Karl Brandt/);
  });

  test("Android's Back button closes a sheet", async () => {
    await app.press('Sort');
    await app.findByText('Newest first');

    app.device.backButton.press();

    expect(await app.findByText('Karl Brandt')).toBeOnTheScreen();
  });

  test('a row offers its legal next states as accessibility actions', async () => {
    const row = await app.findByRole('button', { name: 'Karl Brandt' });

    expect(row.props.accessibilityActions.map(action => action.label)).toEqual([
      'Place found',
      'Archive',
    ]);
  });

  test('swiping a row closes the one that was open', async () => {
    await app.findByText('Karl Brandt');
    const [firstRow, secondRow] = app.UNSAFE_getAllByType(Swipeable);

    fireEvent(firstRow, 'swipeableWillOpen');
    fireEvent(secondRow, 'swipeableWillOpen');

    expect(app.getAllByRole('button', { name: 'Archive' }).length).toBe(1);
  });

  test('a row action opens a sheet before it changes anything', async () => {
    const row = await app.findByRole('button', { name: 'Karl Brandt' });

    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'archived' },
    });

    expect(
      await app.findByRole('heading', { name: 'Archive patient' }),
    ).toBeOnTheScreen();
  });
});
