import type { LessonInput } from '@nahar/shared/courses/schemas';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, Row, SegmentedControl, Stack } from '../../../../components';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { useCourseEditorText } from '../../../../i18n/courseEditor';
import { createStyles, useIsWide } from '../../../../theme';
import { LessonArticle } from '../../../learn/markdown/LessonArticle';
import type { MarkdownEditor } from '../useMarkdownEditor';
import { MarkdownField } from './MarkdownField';

const VIEWS = ['write', 'preview'] as const;

function LessonPreview() {
  const t = useCourseEditorText();
  const { title, bodyMarkdown } = useDebouncedValue(useFormikContext<LessonInput>().values);
  if (bodyMarkdown.trim() === '') return <EmptyState icon="eye-outline" title={t('emptyPreview')} />;
  return <LessonArticle title={title} markdown={bodyMarkdown} />;
}

/** The markdown and its preview: side by side on a wide screen, and one at a time on a phone. */
export function LessonBodyEditor({ editor }: { editor: MarkdownEditor }) {
  const t = useCourseEditorText();
  const styles = useStyles();
  const isWide = useIsWide();
  const [view, setView] = useState<(typeof VIEWS)[number]>('write');

  if (isWide) {
    return (
      <Row align="stretch" gap="lg">
        <Stack flex>
          <MarkdownField editor={editor} />
        </Stack>
        <Stack flex style={styles.previewFrame}>
          <ScrollView
            role="region"
            aria-label={t('views.preview')}
            tabIndex={0}
            nestedScrollEnabled
            style={StyleSheet.absoluteFill}
            contentContainerStyle={styles.preview}
          >
            <LessonPreview />
          </ScrollView>
        </Stack>
      </Row>
    );
  }
  return (
    <>
      <SegmentedControl
        label={t('views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'write' ? <MarkdownField editor={editor} /> : <LessonPreview />}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  previewFrame: {
    borderRadius: radius.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  preview: { padding: spacing.lg },
}));
