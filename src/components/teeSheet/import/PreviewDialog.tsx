import { type ReactElement, useState } from 'react';

import type {
  TeeSheet,
  TeeSheetFile,
  TeeSheetImport,
  TeeSheetImportRequest,
  TeeSheetImportUndo,
  TeeSheetPreview,
} from '@/api/generated';
import { SectionHeading, useActionRunner, useToast } from '@/components/common';
import { SwitchRow } from '@/components/forms';
import SheetPreviewDialog from '@/components/sheets/SheetPreviewDialog';
import type { LoadedSheet, SheetReader } from '@/components/sheets/useSheetReader';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import {
  useImportTeeSheet,
  useTeeSheetPreview,
  useUndoTeeSheetImport,
} from '@/hooks/teeSheet/useTeeSheetImport';
import { formatCount, formatLocalDate, joinDetails } from '@/utils';

import ChangeTable from './ChangeTable';
import { summarizeChanges, summarizeUndo } from './changeWording';

interface PreviewDialogProps {
  teeSheet: TeeSheet;
  sheet: LoadedSheet<TeeSheetFile>;
  reader: SheetReader;
  onImported: (date: string) => void;
  onDismiss: () => void;
}

const COLUMN_CHOICE = {
  main: ['teeTime', 'name', 'startHole'],
  optional: [
    'firstName',
    'lastName',
    'email',
    'handicap',
    'date',
    'course',
    'holeCount',
    'playerCount',
    'cart',
    'reference',
    'status',
    'cancelled',
    'round',
    'group',
  ],
} as const;

export default function PreviewDialog({
  teeSheet,
  sheet,
  reader,
  onImported,
  onDismiss,
}: PreviewDialogProps): ReactElement {
  const showToast = useToast();
  const courseId = useStaffCourse().id;
  const { rows, mapping, answers, isMappingRemembered } = sheet.table;
  const [request, setRequest] = useState<TeeSheetImportRequest>({
    rows,
    mapping,
    answers,
    date: teeSheet.date,
    skippedRowNumbers: [],
    // A file is the whole day. Pasted rows are often a few late bookings.
    cancelsMissingGroups: sheet.source !== undefined,
  });
  const query = useTeeSheetPreview(courseId, request);
  const { mutate, isPending, error } = useImportTeeSheet(courseId);
  const { mutateAsync: sendUndo } = useUndoTeeSheetImport(courseId);
  const runAction = useActionRunner();

  function undoImport(undo: TeeSheetImportUndo): void {
    runAction({ sendRequest: async () => showToast(summarizeUndo(await sendUndo(undo))) });
  }

  function handleImported({ date, changes, undo }: TeeSheetImport): void {
    onImported(date);
    showToast(`Imported: ${summarizeChanges(changes)}`, {
      action:
        undo.groups.length > 0 ? { label: 'Undo', onPress: () => undoImport(undo) } : undefined,
    });
  }

  function renderChanges({ date, changes, entries }: TeeSheetPreview): ReactElement | false {
    const missingCount = changes.filter(
      ({ type, keptReason }) => type === 'cancelled' || keptReason === 'not_listed',
    ).length;
    const changedGroups = changes.filter(
      ({ type, keptReason }) => type !== 'unchanged' && keptReason !== 'not_listed',
    );
    return (
      changes.length > 0 && (
        <>
          <SectionHeading
            title={formatLocalDate(date, 'long')}
            subtitle={joinDetails(formatCount(entries.length, 'golfer'), summarizeChanges(changes))}
          />
          {missingCount > 0 && (
            <SwitchRow
              label={`Cancel the ${formatCount(missingCount, 'group')} not in these rows`}
              hint="Turn this off if the rows are only a part of the day."
              value={request.cancelsMissingGroups}
              onChange={(cancelsMissingGroups) => setRequest({ ...request, cancelsMissingGroups })}
            />
          )}
          {changedGroups.length > 0 && <ChangeTable sheet={teeSheet} changes={changedGroups} />}
        </>
      )
    );
  }

  return (
    <SheetPreviewDialog
      title="Check the tee sheet"
      sheet={sheet}
      reader={reader}
      columnChoice={COLUMN_CHOICE}
      isMappingRemembered={isMappingRemembered}
      request={request}
      query={query}
      importAction={{
        label: 'Import',
        isBusy: isPending,
        onPress: () => mutate(request, { onSuccess: handleImported }),
      }}
      importError={error}
      onChange={(changes) => setRequest({ ...request, ...changes })}
      onDismiss={onDismiss}
    >
      {renderChanges}
    </SheetPreviewDialog>
  );
}
