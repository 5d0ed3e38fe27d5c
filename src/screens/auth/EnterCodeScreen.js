import {
  CODE_LENGTH,
  RESEND_DELAY_SECONDS,
} from '@nextword/domain/signInSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { CodeInput } from '../../components/auth/CodeInput';
import { CenteredLayout } from '../../components/layout';
import { Button, Card, LinkButton, Text } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequestCode } from '../../hooks/useRequestCode';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';

export function EnterCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const session = useSession();
  const toast = useToast();
  const requestCode = useRequestCode();
  const [code, setCode] = useState('');
  const [remainingSeconds, restartCountdown] =
    useCountdown(RESEND_DELAY_SECONDS);

  const [verifyCode, isVerifying] = useAsyncAction(enteredCode =>
    session.signInWith('verifyCode', { email, code: enteredCode }),
  );
  const [resendCode, isResending] = useAsyncAction(async () => {
    await requestCode(email);
    setCode('');
    restartCountdown();
    toast.showSuccess(t('enterCode.resent'));
  });

  function handleChangeCode(newCode) {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      verifyCode(newCode);
    }
  }

  return (
    <CenteredLayout
      footer={
        <LinkButton
          label={t('enterCode.changeEmail')}
          onPress={navigation.goBack}
        />
      }
    >
      <AuthHeading
        title={t('enterCode.title')}
        message={t('enterCode.message', { email })}
      />
      <Card gap="lg">
        <CodeInput
          label={t('enterCode.code')}
          value={code}
          onChange={handleChangeCode}
        />
        <Button
          label={t('enterCode.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={isVerifying}
          onPress={() => verifyCode(code)}
        />
        {remainingSeconds > 0 ? (
          <Text color="secondaryText" align="center">
            {t('enterCode.resendIn', { seconds: remainingSeconds })}
          </Text>
        ) : (
          <LinkButton
            label={t('enterCode.resend')}
            disabled={isResending}
            onPress={resendCode}
          />
        )}
      </Card>
    </CenteredLayout>
  );
}
