// Hermes has no Intl.PluralRules, which i18next needs to select among the six Arabic plural forms.
import 'intl-pluralrules';
