import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SheetQuestion } from '@/api/generated';
import { Notice } from '@/components/common';
import { OutlinedInput, Select } from '@/components/forms';
import { parseLocalTime } from '@/utils';

interface QuestionFieldProps {
  question: SheetQuestion;
  answer: string | undefined;
  onChange: (answer: string | undefined) => void;
}

const ANSWER_LABELS: Record<SheetQuestion['name'], string> = {
  date: 'Date',
  round: 'Round',
  startTime: 'Start time',
  handicapKind: 'The figure is a',
};

export default function QuestionField({
  question,
  answer,
  onChange,
}: QuestionFieldProps): ReactElement {
  const { name, text, options, isAnswered } = question;
  const [timeText, setTimeText] = useState(answer ?? '');

  function changeTimeText(newText: string): void {
    setTimeText(newText);
    onChange(parseLocalTime(newText) ?? undefined);
  }

  return (
    <>
      <Notice tone={isAnswered ? 'neutral' : 'warning'}>{text}</Notice>
      {options.length > 0 ? (
        <Select
          label={ANSWER_LABELS[name]}
          placeholder="Choose"
          options={options}
          value={answer}
          onChange={onChange}
          style={styles.field}
        />
      ) : (
        <OutlinedInput
          label={ANSWER_LABELS[name]}
          placeholder="09:00"
          inputMode="numeric"
          value={timeText}
          onChangeText={changeTimeText}
          style={styles.field}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: 320 },
});
