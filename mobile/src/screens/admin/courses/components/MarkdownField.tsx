import { Banner, Chip, ChipRow, Row, Stack } from '../../../../components';
import { FormTextField } from '../../../../components/forms';
import { useCourseEditorText } from '../../../../i18n/courseEditor';
import { useIsWide } from '../../../../theme';
import { UploadTile } from '../../../photos/UploadTile';
import { usePhotoPicker } from '../../../photos/usePhotoPicker';
import { useUploadErrorMessage } from '../../../photos/useUploadErrorMessage';
import { TOOLBAR_SNIPPETS } from '../markdownSnippets';
import type { MarkdownEditor } from '../useMarkdownEditor';

/** Fits above the keyboard of a small phone. */
const PHONE_INPUT_HEIGHT = 240;
const WIDE_INPUT_HEIGHT = 380;

export function MarkdownField({ editor }: { editor: MarkdownEditor }) {
  const isWide = useIsWide();
  const t = useCourseEditorText();
  const { pictures, insertSnippet, setSelection } = editor;
  const uploadErrorMessage = useUploadErrorMessage(pictures.uploads);
  const { openPicker, pickerDialog } = usePhotoPicker({ maxCount: 1, onPicked: pictures.addPhotos });

  return (
    <Stack gap="sm">
      <ChipRow wrap={isWide}>
        <Chip icon="image-plus" label={t('addPicture')} onPress={openPicker} />
        {TOOLBAR_SNIPPETS.map((snippet) => (
          <Chip
            key={snippet.name}
            icon={snippet.icon}
            label={t(`snippets.${snippet.name}`)}
            onPress={() => insertSnippet(snippet)}
          />
        ))}
      </ChipRow>
      {pictures.uploads.length > 0 && (
        <Row wrap>
          {pictures.uploads.map((upload) => (
            <UploadTile
              key={upload.id}
              upload={upload}
              onRetry={pictures.retryUpload}
              onRemove={pictures.removeUpload}
            />
          ))}
        </Row>
      )}
      {uploadErrorMessage ? <Banner tone="error" message={uploadErrorMessage} /> : null}
      <FormTextField
        name="bodyMarkdown"
        label={t('fields.body')}
        hint={t('bodyHint')}
        multiline
        autoCapitalize="none"
        onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
        inputStyle={{ height: isWide ? WIDE_INPUT_HEIGHT : PHONE_INPUT_HEIGHT }}
      />
      {pickerDialog}
    </Stack>
  );
}
