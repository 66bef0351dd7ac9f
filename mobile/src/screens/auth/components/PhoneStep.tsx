import { requestCodeSchema } from '@nahar/shared/accounts/schemas';
import { formatPhoneForInput } from '@nahar/shared/phone/format-phone';
import { useRoute } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { Banner, Button, Stack } from '../../../components';
import { FormTextField } from '../../../components/forms';
import { useCommonText, useErrorMessage } from '../../../i18n';
import { useAuthText } from '../../../i18n/auth';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { onboardingCompleted } from '../../../store/sessionSlice';
import { useIsFirstRoute } from '../hooks/useIsFirstRoute';
import { useSendCode, type SentCode } from '../hooks/useSendCode';
import { StepHeading } from './StepHeading';

/** The titles that say why sign-in has replaced a protected screen. */
const TITLE_KEYS_BY_ROUTE: Record<string, 'checkoutTitle' | 'chatTitle'> = {
  Checkout: 'checkoutTitle',
  NewConversation: 'chatTitle',
};

interface PhoneStepProps {
  initialPhone?: string;
  onSent: (sentCode: SentCode) => void;
}

export function PhoneStep({ initialPhone = '', onSent }: PhoneStepProps) {
  const t = useAuthText();
  const common = useCommonText();
  const getErrorMessage = useErrorMessage();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const hasExpiredSession = useAppSelector((state) => state.session.expiredUserId !== null);
  const isFirstRoute = useIsFirstRoute();
  const title = t(TITLE_KEYS_BY_ROUTE[useRoute().name] ?? 'title');
  const sendCode = useSendCode();
  const [requestError, setRequestError] = useState<unknown>(null);

  const form = useFormik({
    initialValues: { phone: formatPhoneForInput(initialPhone) },
    validationSchema: requestCodeSchema,
    async onSubmit(values) {
      setRequestError(null);
      await sendCode(requestCodeSchema.cast(values).phone).then(onSent, setRequestError);
    },
  });

  function browseAsGuest() {
    dispatch(onboardingCompleted());
    navigation.goBack();
  }

  return (
    <FormikProvider value={form}>
      <Stack>
        <StepHeading title={title} description={t(hasExpiredSession ? 'sessionExpired' : 'intro')} />
        <FormTextField
          name="phone"
          kind="phone"
          label={t('phone')}
          icon="cellphone"
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
        {requestError !== null && <Banner tone="error" message={getErrorMessage(requestError)} />}
        <Button
          label={requestError === null ? t('sendCode') : common('retry')}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
        {isFirstRoute && <Button variant="secondary" label={t('browseAsGuest')} onPress={browseAsGuest} />}
        <Button
          compact
          variant="text"
          icon="shield-lock-outline"
          label={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Stack>
    </FormikProvider>
  );
}
