import type { TextFieldProps } from '../../../components/inputs/TextField';

export interface ComposerInputOptions {
  maxHeight: number;
  onSubmit: () => void;
}

/** A native multiline input grows with its text, and its return key inserts a line break. */
export function getComposerInputProps({ maxHeight }: ComposerInputOptions): Partial<TextFieldProps> {
  return { inputStyle: { maxHeight } };
}
