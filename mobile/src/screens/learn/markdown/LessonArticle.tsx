import { detectLanguage } from '@nahar/shared/courses/lesson-markdown';
import { useMemo, useState } from 'react';
import { AsyncContent, PhotoViewer, Stack, Text } from '../../../components';
import { LanguageProvider } from '../../../i18n';
import { DirectionView } from '../../../theme';
import { OpenImageContext, type OpenedImage } from './OpenImageContext';
import { useMarkdownRenderer } from './useMarkdownRenderer';

/** A lesson, laid out in the direction of its own language whatever the interface's. */
export function LessonArticle({ title, markdown }: { title: string; markdown: string }) {
  const renderer = useMarkdownRenderer();
  const language = useMemo(() => detectLanguage(markdown), [markdown]);
  const [openedImage, setOpenedImage] = useState<OpenedImage | null>(null);

  return (
    <OpenImageContext value={setOpenedImage}>
      <AsyncContent query={renderer}>
        {({ MarkdownRenderer }) => (
          <LanguageProvider language={language}>
            <DirectionView role="article">
              <Stack>
                <Text role="heading" aria-level={2} variant="headline">
                  {title}
                </Text>
                <MarkdownRenderer markdown={markdown} />
              </Stack>
            </DirectionView>
          </LanguageProvider>
        )}
      </AsyncContent>
      {openedImage && (
        <PhotoViewer
          photos={[openedImage.uri]}
          index={0}
          label={openedImage.caption || title}
          onClose={() => setOpenedImage(null)}
        />
      )}
    </OpenImageContext>
  );
}
