import type { TextFieldProps } from '../../../components/inputs/TextField';
import type { ComposerInputOptions } from './getComposerInputProps';

/** The textarea grows with its text. On a computer, Enter sends and Shift+Enter inserts a line break. */
export function getComposerInputProps({
  maxHeight,
  onSubmit,
}: ComposerInputOptions): Partial<TextFieldProps> {
  const inputStyle = { maxHeight, fieldSizing: 'content', alignContent: 'center' } as const;
  return {
    inputStyle,
    numberOfLines: 1,
    onKeyPress(event) {
      const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = event.nativeEvent;
      if (key !== 'Enter' || shiftKey || isComposing || matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
