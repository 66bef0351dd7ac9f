import { Banner, Chip, ChipRow, Row, Stack } from '../../../../components';
import { FormTextField } from '../../../../components/forms';
import { useCourseEditorText } from '../../../../i18n/courseEditor';
import { UploadTile } from '../../../photos/UploadTile';
import { usePhotoPicker } from '../../../photos/usePhotoPicker';
import { useUploadErrorMessage } from '../../../photos/useUploadErrorMessage';
import { TOOLBAR_SNIPPETS } from '../markdownSnippets';
import type { MarkdownEditor } from '../useMarkdownEditor';

export function MarkdownField({ editor, height }: { editor: MarkdownEditor; height: number }) {
  const t = useCourseEditorText();
  const { pictures, insertSnippet, setSelection } = editor;
  const uploadErrorMessage = useUploadErrorMessage(pictures.uploads);
  const { openPicker, pickerDialog } = usePhotoPicker({ maxCount: 1, onPicked: pictures.addPhotos });

  return (
    <Stack gap="sm">
      <ChipRow wrap>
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
        inputStyle={{ height }}
      />
      {pickerDialog}
    </Stack>
  );
}
