import './pluralRules';
import { LANGUAGES, type Language } from '@nahar/shared/language';
import { formatNumber } from '@nahar/shared/text/numbers';
import { createInstance } from 'i18next';
import { useLanguage } from './LanguageProvider';
import type { ArabicResource, Resource, Translate, TranslationParams } from './translationTypes';

const i18n = createInstance();
void i18n.init({
  lng: 'ar',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

function createTranslator(namespace: string, language: Language) {
  // Most calls have no parameters, and a lookup in i18next is slow enough to show in a screen's render time.
  const staticTexts: Record<string, string> = {};

  return (key: string, params?: TranslationParams): string => {
    if (!params) return (staticTexts[key] ??= i18n.t(key, { lng: language, ns: namespace }));
    const count = typeof params.count === 'number' ? params.count : undefined;
    const replace = count === undefined ? params : { ...params, count: formatNumber(count, 2) };
    return i18n.t(key, { lng: language, ns: namespace, count, replace });
  };
}

/**
 * Registers a namespace and returns its typed hook. Registration happens on import, so an area's
 * strings are bundled with its screens.
 */
export function defineTranslations<const English extends Resource>(
  namespace: string,
  resources: { en: English; ar: NoInfer<ArabicResource<English>> },
): () => Translate<English> {
  for (const language of LANGUAGES) i18n.addResourceBundle(language, namespace, resources[language]);
  const translators = { ar: createTranslator(namespace, 'ar'), en: createTranslator(namespace, 'en') };

  return function useText() {
    return translators[useLanguage()] as Translate<English>;
  };
}
