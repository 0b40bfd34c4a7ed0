import { countCharacters } from '@reading-focus/domain/text';
import type { ReactElement } from 'react';
import { formatCount, formatNumber } from '../utils/format';
import { TextField } from './TextField';

interface NoteFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  minLength?: number;
  /** Text over the limit shows an error and is never cut, so a long paste loses nothing. */
  maxLength: number;
  autoFocus?: boolean;
}

export function NoteField({
  minLength = 0,
  maxLength,
  ...input
}: NoteFieldProps): ReactElement {
  const length = countCharacters(input.value);
  return (
    <TextField
      {...input}
      label="Your note"
      isLabelHidden
      multiline
      hint={
        length < minLength
          ? `${formatCount(minLength - length, 'more character')} needed`
          : undefined
      }
      error={
        length > maxLength
          ? `Shorten it by ${formatCount(length - maxLength, 'character')}.`
          : null
      }
      counter={`${formatNumber(length)} / ${formatNumber(maxLength)}`}
    />
  );
}
