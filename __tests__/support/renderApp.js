import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import once from 'lodash/once';
import { View } from 'react-native';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';
import { generateId } from '../../dev/seed/documentBuilders';
import { fetchSignInCode } from '../../dev/services/inbox';
import { App } from '../../src/App';
import { createSignedInPhone } from './createPhone';
import { createQueries } from './createQueries';
import { registerCleanup } from './registerCleanup';
import { runAndWaitForListeners } from './runAndWaitForListeners';

// The testing library sends events only to its latest root, so all instances share one.
const appElements = new Map();

function mountApp(phone) {
  const id = generateId();
  const api = phone.createApi();
  const device = { ...phone.device, DateTimePicker: FakeDateTimePicker };
  const renderRoot = appElements.size === 0 ? render : screen.rerender;
  appElements.set(
    id,
    <View key={id} testID={id}>
      <App api={api} device={device} />
    </View>,
  );
  renderRoot(<View>{[...appElements.values()]}</View>);

  const disposeApi = once(api.dispose);
  registerCleanup(() => {
    appElements.delete(id);
    return disposeApi();
  });

  function quit() {
    appElements.delete(id);
    screen.rerender(<View>{[...appElements.values()]}</View>);
    return disposeApi();
  }

  return { ...createQueries(screen.getByTestId(id)), api, quit };
}

/** Launches the real <App> on `phone`. Returns its queries and the actions of its user. */
export function renderApp(phone) {
  const app = mountApp(phone);

  async function press(name, role = 'button') {
    fireEvent.press(
      await app.findByRole(role, { name, disabled: false, busy: false }),
    );
  }

  async function fill(label, text) {
    fireEvent.changeText(await app.findByLabelText(label), text);
  }

  async function setSwitch(name, isOn) {
    fireEvent(await app.findByRole('switch', { name }), 'valueChange', isOn);
  }

  function waitForTextRemoval(text) {
    return waitFor(() => expect(app.queryAllByText(text).length).toBe(0));
  }

  async function signIn(email) {
    await fill('Work e-mail', email);
    await press('Send me a code');
    await app.findByText('Check your e-mail');
    await fill('Six-digit code', await fetchSignInCode(email));
  }

  return {
    ...app,
    phone,
    device: phone.device,
    press,
    fill,
    setSwitch,
    waitForTextRemoval,
    signIn,
  };
}

/** Launches the app for `member` on a new phone and waits for its listeners and the dashboard. */
export async function renderSignedInApp(member, deviceOptions) {
  const phone = await createSignedInPhone(member, deviceOptions);
  const app = await runAndWaitForListeners(phone, () => renderApp(phone));
  await app.findByText('Utilisation');
  return app;
}
