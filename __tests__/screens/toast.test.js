import { render } from '@testing-library/react-native';
import { useContext, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  ToastContext,
  ToastHost,
  ToastPauseContext,
} from '../../src/components/ui/ToastHost';
import { createI18n } from '../../src/config/createI18n';

function ToastSender() {
  const showToast = useContext(ToastContext);
  useEffect(
    () => showToast({ tone: 'success', message: 'Saved' }),
    [showToast],
  );
  return null;
}

test.each([
  [false, [['Saved']]],
  [true, []],
])(
  'with isPaused %s, the screen reader announces %j',
  (isPaused, expectedCalls) => {
    AccessibilityInfo.announceForAccessibility.mockClear();

    render(
      <I18nextProvider i18n={createI18n('en')}>
        <ToastPauseContext value={isPaused}>
          <ToastHost>
            <ToastSender />
          </ToastHost>
        </ToastPauseContext>
      </I18nextProvider>,
    );

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
      expectedCalls,
    );
  },
);
