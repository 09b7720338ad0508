import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { FlightMerge, TeeSheetGroup } from '@/api/generated';
import { Dialog, Notice } from '@/components/common';
import { FormError, Select } from '@/components/forms';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import { useMergeFlights, useTeeSheetChanges } from '@/hooks/teeSheet/useTeeSheetChanges';
import { joinDetails } from '@/utils';

import { getGroupStatus } from '../groupStatus';
import type { SheetDay } from '../sheetDay';
import { formatGroupName, formatPlayers, formatTeeName, formatTeeTime } from '../sheetWording';
import { useUndoableAction } from '../useUndoableAction';

interface MergeDialogProps {
  day: SheetDay;
  group: TeeSheetGroup;
  onDismiss: () => void;
}

const MAX_CANDIDATE_COUNT = 12;

export default function MergeDialog({ day, group, onDismiss }: MergeDialogProps): ReactElement {
  const courseId = useStaffCourse().id;
  const { mutate, isPending, error } = useMergeFlights(courseId);
  const changes = useTeeSheetChanges(courseId);
  const { offerUndo } = useUndoableAction();
  const [otherId, setOtherId] = useState<string>();
  const candidates = sortBy(
    day.groups.filter(
      ({ id, absence, eventName }) => id !== group.id && !absence && eventName === null,
    ),
    [({ teeTime }) => Math.abs(teeTime - group.teeTime)],
  ).slice(0, MAX_CANDIDATE_COUNT);

  function handleMerged({ mergedFlightId }: FlightMerge): void {
    onDismiss();
    offerUndo('The groups are merged', () => changes.separateFlight(mergedFlightId));
  }

  return (
    <Dialog
      title={`Merge ${formatGroupName(group)}`}
      description={`Choose who plays with ${formatPlayers(group)}. The two become one group with one card, and a phone that is tracking carries on.`}
      notice={Boolean(error) && <FormError error={error} />}
      action={{
        label: 'Merge',
        isBusy: isPending,
        isDisabled: !otherId,
        onPress: () => otherId && mutate([group.id, otherId], { onSuccess: handleMerged }),
      }}
      onDismiss={onDismiss}
    >
      {candidates.length === 0 && !isPending ? (
        <Notice tone="neutral">This sheet has no other group to merge with.</Notice>
      ) : (
        <Select
          label="Other group"
          placeholder="Choose"
          options={sortBy(candidates, ['teeTime']).map((candidate) => ({
            value: candidate.id,
            label: `${formatTeeTime(candidate)} ${formatPlayers(candidate)}`,
            description: joinDetails(
              formatTeeName(day, candidate),
              getGroupStatus(day, candidate).label,
            ),
          }))}
          value={otherId}
          onChange={setOtherId}
        />
      )}
    </Dialog>
  );
}
