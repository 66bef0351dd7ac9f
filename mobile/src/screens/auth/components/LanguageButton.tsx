import { Button } from '../../../components';
import { useLanguage } from '../../../i18n';
import { ENGLISH_SUGGESTION, LANGUAGE_NAMES } from '../../../i18n/languageNames';
import { useAppDispatch } from '../../../store/hooks';
import { languageChosen } from '../../../store/preferencesSlice';
import { useDeviceLanguage } from '../hooks/useDeviceLanguage';

/** Switches to the other language, and stands out when that is the language of an English device. */
export function LanguageButton() {
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  const deviceLanguage = useDeviceLanguage();
  const suggestsEnglish = otherLanguage === 'en' && deviceLanguage === 'en';

  return (
    <Button
      compact
      icon="translate"
      variant={suggestsEnglish ? 'outline' : 'secondary'}
      label={suggestsEnglish ? ENGLISH_SUGGESTION : LANGUAGE_NAMES[otherLanguage]}
      onPress={() => dispatch(languageChosen(otherLanguage))}
    />
  );
}
