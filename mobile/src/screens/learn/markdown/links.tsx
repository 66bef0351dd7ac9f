import { getLinkKind } from '@nahar/shared/courses/lesson-markdown';
import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Linking, type GestureResponderEvent } from 'react-native';
import { Button, showToast } from '../../../components';
import { useCoursesText } from '../../../i18n/courses';
import { openTab } from '../../../navigation/navigationRef';
import { TextSpan } from './text';

function useOpenLink(url: string): () => Promise<void> {
  const t = useCoursesText();
  const linkTo = useLinkTo();
  return async () => {
    try {
      if (getLinkKind(url) === 'web') await Linking.openURL(url);
      else if (url === '/') openTab('Home');
      else linkTo(url);
    } catch {
      showToast({ tone: 'error', message: t('linkFailed') });
    }
  };
}

/** A link that is neither a web nor an in-app link renders as plain text. */
export function InlineLink({ url, children }: { url: string; children: ReactNode }) {
  const openLink = useOpenLink(url);
  if (!getLinkKind(url)) return children;

  function handlePress(event?: GestureResponderEvent) {
    // In a browser, `href` makes the link work by keyboard, and its default action would reload the page.
    event?.preventDefault();
    void openLink();
  }

  return (
    <TextSpan kind="link" role="link" href={url} onPress={handlePress}>
      {children}
    </TextSpan>
  );
}

/** A link that is a paragraph of its own, as a full-size touch target. */
export function LinkButton({ url, label }: { url: string; label: string }) {
  const openLink = useOpenLink(url);
  return (
    <Button
      variant="outline"
      label={label}
      icon={getLinkKind(url) === 'web' ? 'open-in-new' : undefined}
      onPress={openLink}
    />
  );
}
