import type { Language } from '@nahar/shared/language';
import { createContext, useContext, type ReactNode } from 'react';

const LanguageContext = createContext<Language>('ar');

export function LanguageProvider({ language, children }: { language: Language; children: ReactNode }) {
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}
