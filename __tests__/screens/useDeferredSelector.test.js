import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { useDeferredSelector } from '../../src/hooks/useDeferredSelector';
import { SyncContext } from '../../src/hooks/useSync';
import { registerCleanup } from '../support/registerCleanup';

function MemberName({ selector }) {
  return <Text>{useDeferredSelector(selector)}</Text>;
}

function renderMemberName() {
  const store = createStore(() => ({ member: { name: 'Anna' } }));
  const selector = jest.fn(state => state.member.name);
  render(
    <SyncContext value={{ store }}>
      <ErrorBoundary fallback={<Text>Crashed</Text>}>
        <MemberName selector={selector} />
      </ErrorBoundary>
    </SyncContext>,
  );
  selector.mockClear();
  return { store, selector };
}

test('the selector runs in a later task than the change', async () => {
  const { store, selector } = renderMemberName();

  store.setState({ member: { name: 'Tim' } });

  expect(selector).not.toHaveBeenCalled();
  expect(await screen.findByText('Tim')).toBeOnTheScreen();
});

test('an error of the selector reaches the error boundary', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  registerCleanup(() => logError.mockRestore());
  const { store } = renderMemberName();

  store.setState({ member: undefined });

  expect(await screen.findByText('Crashed')).toBeOnTheScreen();
});
