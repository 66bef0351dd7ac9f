import { useLayoutEffect } from 'react';
import { useLanguage } from '../i18n/LanguageProvider';
import { useDirection } from './direction';
import type { Theme } from './themes';

/** Applies the theme, language and direction to the document, which modals and scrollbars inherit from. */
export function SystemAppearance({ theme }: { theme: Theme }) {
  const language = useLanguage();
  const { direction } = useDirection();
  const { colors, scheme } = theme;

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = direction;
  }, [language, direction]);

  return (
    <style>{`
      :root { color-scheme: ${scheme}; scrollbar-color: ${colors.border} transparent; }
      :root, :root body { background-color: ${colors.page}; }
      * { scrollbar-width: thin; }
      :where(:focus-visible) { outline: 2px solid ${colors.info}; outline-offset: -2px; }
    `}</style>
  );
}
