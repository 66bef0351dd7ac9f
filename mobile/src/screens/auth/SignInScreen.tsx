import { useEffect, useState } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectHasProfile, selectIsSignedIn } from '../../store/sessionSlice';
import { CodeStep } from './components/CodeStep';
import { PhoneStep } from './components/PhoneStep';
import { ProfileStep } from './components/ProfileStep';
import { SignInLayout } from './components/SignInLayout';
import { usePrefetchOffers } from './hooks/usePrefetchOffers';
import type { SentCode } from './hooks/useSendCode';

/** Also rendered in place of a protected screen, which then appears by itself once the profile is complete. */
export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasProfile = useAppSelector(selectHasProfile);
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditingPhone, setIsEditingPhone] = useState(true);
  usePrefetchOffers();

  useEffect(() => {
    if (hasProfile && route.name === 'SignIn') navigation.goBack();
  }, [hasProfile, navigation, route.name]);

  function showCodeStep(code: SentCode) {
    setSentCode(code);
    setIsEditingPhone(false);
  }

  function renderStep() {
    const showPhoneStep = () => setIsEditingPhone(true);
    if (isSignedIn && !hasProfile) return <ProfileStep onChangeNumber={showPhoneStep} />;
    if (isEditingPhone || !sentCode)
      return <PhoneStep initialPhone={sentCode?.phone} onSent={showCodeStep} />;
    return <CodeStep sentCode={sentCode} onResent={setSentCode} onChangeNumber={showPhoneStep} />;
  }

  return <SignInLayout showsHero={isEditingPhone && !isSignedIn}>{renderStep()}</SignInLayout>;
}
