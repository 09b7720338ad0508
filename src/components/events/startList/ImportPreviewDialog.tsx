import { type ReactElement, useState } from 'react';

import type { StartListPreview, StartListRequest } from '@/api/generated';
import { SectionHeading, useToast } from '@/components/common';
import SheetPreviewDialog from '@/components/sheets/SheetPreviewDialog';
import type { LoadedSheet, SheetReader } from '@/components/sheets/useSheetReader';
import { useImportStartList, useStartListPreview } from '@/hooks/sheets/useStartListImport';
import { formatCount } from '@/utils';

import type { EventProps } from '../types';
import PlayerTable from './PlayerTable';
import { summarizePlayers } from './importSummary';
import MissingParticipants from './MissingParticipants';

interface ImportPreviewDialogProps extends EventProps {
  sheet: LoadedSheet;
  reader: SheetReader;
  onDismiss: () => void;
}

const COLUMN_CHOICE = {
  main: ['name', 'email', 'handicap', 'teeTime', 'startHole'],
  optional: [
    'firstName',
    'lastName',
    'courseHandicap',
    'teeSet',
    'team',
    'division',
    'gender',
    'date',
    'status',
    'cancelled',
    'round',
    'group',
    'playerCount',
  ],
} as const;

export default function ImportPreviewDialog({
  event,
  course,
  sheet,
  reader,
  onDismiss,
}: ImportPreviewDialogProps): ReactElement {
  const showToast = useToast();
  const [request, setRequest] = useState<StartListRequest>({
    rows: sheet.table.rows,
    mapping: sheet.table.mapping,
    skippedRowNumbers: [],
    removedParticipantIds: [],
  });
  const query = useStartListPreview(event.id, request);
  const { mutate, isPending, error } = useImportStartList(event.id);
  const removalCount = request.removedParticipantIds.length;

  function handleImported({ entries }: StartListPreview): void {
    onDismiss();
    showToast(`${formatCount(entries.length, 'player')} imported`);
  }

  function renderPreview({
    entries,
    missingParticipants,
    flightCount,
  }: StartListPreview): ReactElement {
    const validEntries = entries.filter(({ problems }) => problems.length === 0);
    return (
      <>
        {entries.length > 0 && missingParticipants.length > 0 && (
          <MissingParticipants
            participants={missingParticipants}
            removedIds={request.removedParticipantIds}
            onChange={(removedParticipantIds) => setRequest({ ...request, removedParticipantIds })}
          />
        )}
        {validEntries.length > 0 && (
          <>
            <SectionHeading
              title={`${formatCount(validEntries.length, 'player')} ready`}
              subtitle={summarizePlayers(validEntries, flightCount)}
            />
            <PlayerTable entries={validEntries} course={course} />
          </>
        )}
      </>
    );
  }

  return (
    <SheetPreviewDialog
      title="Check the start list"
      sheet={sheet}
      reader={reader}
      columnChoice={COLUMN_CHOICE}
      request={request}
      query={query}
      importAction={{
        label: removalCount > 0 ? `Import and remove ${removalCount}` : 'Import',
        isBusy: isPending,
        onPress: () => mutate(request, { onSuccess: handleImported }),
      }}
      importError={error}
      // Each of these changes can alter who is missing from the file.
      onChange={(changes) => setRequest({ ...request, ...changes, removedParticipantIds: [] })}
      onDismiss={onDismiss}
    >
      {renderPreview}
    </SheetPreviewDialog>
  );
}
