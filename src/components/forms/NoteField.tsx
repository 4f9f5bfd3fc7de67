import { TextField, type TextFieldProps } from './TextField';

interface NoteFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'fillsHeight'> {
  characterLimit: number;
  isOptional?: boolean;
}

export function NoteField({ isOptional, ...fieldProps }: NoteFieldProps) {
  const label = isOptional ? 'Note (optional)' : 'Note';
  return <TextField multiline name="note" label={label} {...fieldProps} />;
}
