import { type ReactElement, useState } from 'react';

import { OutlinedInput } from '@/components/forms';
import type { OutlinedInputProps } from '@/components/forms/inputs/OutlinedInput';
import { parseDecimal } from '@/utils';

interface CardInputProps extends Omit<OutlinedInputProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null;
  /** Receives several values when a row is pasted. NaN stands for text that is not a number. */
  onChange: (values: (number | null)[]) => void;
}

/** A number input for a card's optional values, which a form field would add to the draft on mount. */
export default function CardInput({
  value,
  onChange,
  ...inputProps
}: CardInputProps): ReactElement {
  const [typedText, setTypedText] = useState<string>();
  const isTypedTextCurrent = typedText !== undefined && Object.is(parseDecimal(typedText), value);

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(
      text
        .trim()
        .split(/[\s;]+/)
        .map(parseDecimal),
    );
  }

  return (
    <OutlinedInput
      inputMode="numeric"
      selectTextOnFocus
      value={isTypedTextCurrent ? typedText : String(Number.isNaN(value) ? '' : (value ?? ''))}
      onChangeText={handleChangeText}
      {...inputProps}
    />
  );
}
