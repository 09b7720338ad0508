import { partition, union } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { StartListPreview, StartListRequest } from '@/api/generated';
import {
  Dialog,
  Notice,
  QueryView,
  SectionHeading,
  SkeletonList,
  useConfirm,
  useToast,
} from '@/components/common';
import { FormError } from '@/components/forms';
import { useImportStartList, useStartListPreview } from '@/hooks/useStartListImport';
import { formatCount } from '@/utils';

import type { EventProps } from '../types';
import EntryTable from './EntryTable';
import { describeIgnoredRows, summarizeEntries } from './importSummary';
import MappingFields from './MappingFields';
import MissingParticipants from './MissingParticipants';
import ProblemRows from './ProblemRows';
import type { LoadedStartList, StartListReader } from './useStartListFile';

interface ImportPreviewDialogProps extends EventProps {
  startList: LoadedStartList;
  reader: StartListReader;
  onDismiss: () => void;
}

/** Only a Unicode file reveals its encoding. Any other detected encoding can be wrong. */
function isEncodingUncertain({ table, options }: LoadedStartList): boolean {
  return !options.encoding && table.encoding !== null && !/^utf/i.test(table.encoding);
}

export default function ImportPreviewDialog({
  event,
  course,
  startList,
  reader,
  onDismiss,
}: ImportPreviewDialogProps): ReactElement {
  const confirm = useConfirm();
  const showToast = useToast();
  const { file, table } = startList;
  const [request, setRequest] = useState<StartListRequest>({
    rows: table.rows,
    mapping: table.mapping,
    skippedRowNumbers: [],
    removedParticipantIds: [],
  });
  const query = useStartListPreview(event.id, request);
  const importMutation = useImportStartList(event.id);
  const error = reader.error ?? importMutation.error;
  const removalCount = request.removedParticipantIds.length;
  const updateRequest = (changes: Partial<StartListRequest>): void =>
    setRequest({ ...request, ...changes });

  async function confirmDismissal(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this import?',
      message: 'Nothing from this file has been saved yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep checking',
      isDestructive: true,
    });
    if (isConfirmed) onDismiss();
  }

  function handleImported({ entries }: StartListPreview): void {
    onDismiss();
    showToast(`${formatCount(entries.length, 'player')} imported`);
  }

  function renderPreview(preview: StartListPreview): ReactElement {
    const [invalidEntries, validEntries] = partition(
      preview.entries,
      ({ problems }) => problems.length > 0,
    );
    const undoAction = {
      label: 'Undo skipping',
      onPress: () => updateRequest({ skippedRowNumbers: [], removedParticipantIds: [] }),
    };
    return (
      <>
        {preview.problems.map((problem) => (
          <Notice key={problem} tone="behind">
            {problem}
          </Notice>
        ))}
        {invalidEntries.length > 0 && (
          <ProblemRows
            entries={invalidEntries}
            onSkip={(rowNumbers) =>
              updateRequest({ skippedRowNumbers: union(request.skippedRowNumbers, rowNumbers) })
            }
          />
        )}
        {preview.entries.length + request.skippedRowNumbers.length > 0 &&
          preview.ignoredRowNumbers.length > 0 && (
            <Notice
              tone="neutral"
              action={request.skippedRowNumbers.length > 0 ? undoAction : undefined}
            >
              {describeIgnoredRows(preview.ignoredRowNumbers)}
            </Notice>
          )}
        {preview.entries.length > 0 && preview.missingParticipants.length > 0 && (
          <MissingParticipants
            participants={preview.missingParticipants}
            removedIds={request.removedParticipantIds}
            onChange={(removedParticipantIds) => updateRequest({ removedParticipantIds })}
          />
        )}
        {validEntries.length > 0 && (
          <>
            <SectionHeading
              title={`${formatCount(validEntries.length, 'player')} ready`}
              subtitle={summarizeEntries(validEntries, preview.flightCount)}
            />
            <EntryTable entries={validEntries} teeSets={course.teeSets} />
          </>
        )}
      </>
    );
  }

  return (
    <Dialog
      title="Check the start list"
      maxWidth={1000}
      onDismiss={confirmDismissal}
      notice={Boolean(error) && <FormError error={error} />}
      action={{
        label: removalCount > 0 ? `Import and remove ${removalCount}` : 'Import',
        isBusy: importMutation.isPending,
        isDisabled: !query.data?.canImport || query.isPlaceholderData || reader.isReading,
        onPress: () => importMutation.mutate(request, { onSuccess: handleImported }),
      }}
    >
      <Notice
        tone="neutral"
        icon="file-table-outline"
        title={file.name}
        action={{
          label: 'Choose another file',
          isBusy: reader.isReading,
          onPress: reader.pickFile,
        }}
      >
        Each field below shows the column that it is read from.
      </Notice>
      <MappingFields
        startList={startList}
        mapping={request.mapping}
        onChangeMapping={(mapping) => updateRequest({ mapping, removedParticipantIds: [] })}
        onChangeOptions={(options) => reader.readFile({ file, options })}
      />
      {isEncodingUncertain(startList) && (
        <Notice tone="warning" title="Check the names with accents">
          This file does not say which alphabet it uses. If a name looks wrong, choose another under
          Alphabet.
        </Notice>
      )}
      <QueryView query={query} skeleton={<SkeletonList variant="rows" />}>
        {renderPreview}
      </QueryView>
    </Dialog>
  );
}
