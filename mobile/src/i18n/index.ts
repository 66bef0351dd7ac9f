export { useCommonText } from './common';
export { useErrorMessage } from './errors';
export { useIssueMessage } from './issues';
export { LanguageProvider, useLanguage } from './LanguageProvider';
export { useFormat } from './useFormat';
