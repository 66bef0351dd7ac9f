import { SIGN_IN_CODE_LENGTH } from '@nahar/shared/accounts/types';
import { useState } from 'react';
import { toApiError, type ApiError } from '../../../api/apiError';
import { useVerifyCodeMutation } from '../../../api/authApi';
import { Button, CodeInput, Row, showToast, Stack, Text } from '../../../components';
import { useCommonText, useErrorMessage, useFormat, useLanguage } from '../../../i18n';
import { useAuthText } from '../../../i18n/auth';
import { useHardwareBack } from '../../../navigation/useHardwareBack';
import { useAppDispatch } from '../../../store/hooks';
import { signIn } from '../../../store/sessionThunks';
import { useSecondsUntil } from '../hooks/useSecondsUntil';
import { useSendCode, type SentCode } from '../hooks/useSendCode';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
  onChangeNumber: () => void;
}

export function CodeStep({ sentCode: { phone, resendAt }, onResent, onChangeNumber }: CodeStepProps) {
  const t = useAuthText();
  const common = useCommonText();
  const format = useFormat();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const sendCode = useSendCode();
  const secondsUntilResend = useSecondsUntil(resendAt);
  const [verifyCode, { isLoading, isSuccess }] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<ApiError | null>(null);
  const [isResending, setIsResending] = useState(false);
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  useHardwareBack(onChangeNumber);

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setError(null);
  }

  async function submitCode(submittedCode: string) {
    if (isLoading) return;
    setError(null);
    try {
      await dispatch(signIn(await verifyCode({ phone, code: submittedCode, language }).unwrap()));
    } catch (thrown) {
      const apiError = toApiError(thrown);
      setError(apiError);
      if (apiError.code === 'wrong_code') setCode('');
    }
  }

  async function resendCode() {
    changeCode('');
    setIsResending(true);
    try {
      onResent(await sendCode(phone));
      showToast({ message: t('resent'), tone: 'success' });
    } catch (thrown) {
      setError(toApiError(thrown));
    }
    setIsResending(false);
  }

  return (
    <Stack gap="lg">
      <StepHeading title={t('codeTitle')} description={t('codeSent', { phone: format.phone(phone) })} />
      <CodeInput
        autoFocus
        label={t('code')}
        value={code}
        error={error ? getErrorMessage(error) : undefined}
        onChange={changeCode}
        onComplete={submitCode}
      />
      <Button
        label={error && isComplete ? common('retry') : t('verify')}
        loading={isLoading || (isSuccess && !error)}
        disabled={!isComplete}
        onPress={() => submitCode(code)}
      />
      <Row justify="between" wrap>
        {secondsUntilResend > 0 ? (
          <Text variant="small" tone="muted">
            {t('resendIn', { seconds: secondsUntilResend })}
          </Text>
        ) : (
          <Button compact variant="text" label={t('resend')} loading={isResending} onPress={resendCode} />
        )}
        <Button compact variant="text" label={t('changeNumber')} onPress={onChangeNumber} />
      </Row>
    </Stack>
  );
}
