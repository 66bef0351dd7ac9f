import { LANGUAGES, type Language } from '@nahar/shared/language';
import { useUpdateUserMutation } from '../../../api/accountApi';
import { Card, SectionTitle, SegmentedControl } from '../../../components';
import { useLanguage } from '../../../i18n';
import { LANGUAGE_NAMES } from '../../../i18n/languageNames';
import { useProfileText } from '../../../i18n/profile';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { languageChosen, selectThemeMode, THEME_MODES, themeChosen } from '../../../store/preferencesSlice';
import { selectIsSignedIn } from '../../../store/sessionSlice';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function AppearanceSection() {
  const t = useProfileText();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const themeMode = useAppSelector(selectThemeMode);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [updateUser] = useUpdateUserMutation();

  function changeLanguage(nextLanguage: Language) {
    dispatch(languageChosen(nextLanguage));
    // The server words push notifications and SMS in the account's language.
    if (isSignedIn) void updateUser({ language: nextLanguage });
  }

  return (
    <>
      <SectionTitle title={t('sections.appearance')} />
      <Card>
        <SegmentedControl
          hideLabel
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={changeLanguage}
        />
        <SegmentedControl
          hideLabel
          label={t('theme')}
          options={THEME_MODES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={themeMode}
          onChange={(mode) => dispatch(themeChosen(mode))}
        />
      </Card>
    </>
  );
}
