import { useRef } from 'react';
import { useCourseEditorText } from '../../../i18n/courseEditor';
import { usePhotoUpload } from '../../photos/usePhotoUpload';
import { replaceSelection, type TextSelection, type TOOLBAR_SNIPPETS } from './markdownSnippets';

const END_OF_TEXT: TextSelection = { start: Infinity, end: Infinity };

export type MarkdownEditor = ReturnType<typeof useMarkdownEditor>;

/** Inserts snippets and uploaded pictures into `markdown` at the caret. */
export function useMarkdownEditor(markdown: string, onChange: (markdown: string) => void) {
  const t = useCourseEditorText();
  const selectionRef = useRef(END_OF_TEXT);

  function setSelection(selection: TextSelection): void {
    selectionRef.current = selection;
  }

  function applyEdit(selection: TextSelection, replacement: string, isBlock: boolean): void {
    const { text, caretIndex } = replaceSelection(markdown, selection, replacement, isBlock);
    setSelection({ start: caretIndex, end: caretIndex });
    onChange(text);
  }

  function insertSnippet({ name, format, isBlock }: (typeof TOOLBAR_SNIPPETS)[number]): void {
    const selection = selectionRef.current;
    const selectedText = markdown.slice(selection.start, selection.end);
    applyEdit(selection, format(selectedText || t('snippetText'), t(`snippets.${name}`)), isBlock);
  }

  function insertPicture(url: string): void {
    const { end } = selectionRef.current;
    applyEdit({ start: end, end }, `![${t('pictureCaption')}](${url})`, true);
  }

  const pictures = usePhotoUpload({ kind: 'lesson', onUploaded: insertPicture });
  return { pictures, insertSnippet, setSelection };
}
