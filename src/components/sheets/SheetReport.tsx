import { union } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { StartListPreview, StartListRequest } from '@/api/generated';
import { Notice } from '@/components/common';

import { describeLeftOutRows } from './leftOutRows';
import ProblemRows, { type ProblemPlayer } from './ProblemRows';
import QuestionField from './QuestionField';

export type SheetRequest = Omit<StartListRequest, 'removedParticipantIds'>;

export type SheetPreview = Omit<
  StartListPreview,
  'entries' | 'flightCount' | 'missingParticipants'
> & {
  entries: ProblemPlayer[];
};

interface SheetReportProps {
  preview: SheetPreview;
  request: SheetRequest;
  onChange: (changes: Partial<SheetRequest>) => void;
}

/** What stands in the way of an import, and the rows that it leaves out. */
export default function SheetReport({
  preview,
  request,
  onChange,
}: SheetReportProps): ReactElement {
  const { answers, skippedRowNumbers } = request;
  const invalidEntries = preview.entries.filter(({ problems }) => problems.length > 0);
  const leftOutText = describeLeftOutRows(preview);
  const undoAction = { label: 'Undo skipping', onPress: () => onChange({ skippedRowNumbers: [] }) };

  return (
    <>
      {preview.problems.map((problem) => (
        <Notice key={problem} tone="behind">
          {problem}
        </Notice>
      ))}
      {preview.questions.map((question) => (
        <QuestionField
          key={question.name}
          question={question}
          answer={answers?.[question.name]}
          onChange={(answer) => onChange({ answers: { ...answers, [question.name]: answer } })}
        />
      ))}
      {invalidEntries.length > 0 && (
        <ProblemRows
          entries={invalidEntries}
          onSkip={(rowNumbers) =>
            onChange({ skippedRowNumbers: union(skippedRowNumbers, rowNumbers) })
          }
        />
      )}
      {leftOutText !== '' && (preview.problems.length === 0 || skippedRowNumbers.length > 0) && (
        <Notice tone="neutral" action={skippedRowNumbers.length > 0 ? undoAction : undefined}>
          {leftOutText}
        </Notice>
      )}
    </>
  );
}
