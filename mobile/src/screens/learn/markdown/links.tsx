import { getLinkKind } from '@nahar/shared/courses/lesson-markdown';
import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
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
  return (
    <TextSpan kind="link" role="link" onPress={openLink}>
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
