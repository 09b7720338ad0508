import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import type { HoleFigures } from '@/api/generated';
import { Column, Dialog, useToast } from '@/components/common';
import { FormError, SwitchRow } from '@/components/forms';
import { useUpdateParTimes } from '@/hooks/statistics/useStatistics';
import { formatCount, formatHoleTitle } from '@/utils';

import { formatFlightCount } from '../wording';
import { describeParTimeChange, describeRoundParTime, listParTimeChanges } from './parTimeChanges';

interface ParTimesDialogProps {
  holes: HoleFigures[];
  onDismiss: () => void;
}

export default function ParTimesDialog({ holes, onDismiss }: ParTimesDialogProps): ReactElement {
  const showToast = useToast();
  const update = useUpdateParTimes();
  const [excludedHoleNumbers, setExcludedHoleNumbers] = useState<number[]>([]);
  const changes = listParTimeChanges(holes);
  const selectedChanges = changes.filter(
    ({ hole }) => !excludedHoleNumbers.includes(hole.holeNumber),
  );
  const countLabel = formatCount(selectedChanges.length, 'par time');

  function applyChanges(): void {
    const parTimes = selectedChanges.map(({ hole, parTimeMin }) => ({
      holeNumber: hole.holeNumber,
      parTimeMin,
    }));
    update.mutate(
      { parTimes },
      {
        onSuccess: () => {
          showToast(`${countLabel} changed`);
          onDismiss();
        },
      },
    );
  }

  return (
    <Dialog
      title="Apply suggested par times"
      description={`${describeRoundParTime(holes, selectedChanges)} Past rounds keep their figures.`}
      notice={update.error && <FormError error={update.error} />}
      action={{
        label: `Apply ${countLabel}`,
        isBusy: update.isPending,
        isDisabled: selectedChanges.length === 0,
        onPress: applyChanges,
      }}
      onDismiss={onDismiss}
    >
      <Column>
        {changes.map(({ hole, parTimeMin }) => (
          <SwitchRow
            key={hole.holeNumber}
            label={`${formatHoleTitle(hole.holeLabel)}: ${describeParTimeChange(hole.parTimeMin, parTimeMin)}`}
            hint={`${formatFlightCount(hole.unblockedFlightCount)} that did not wait`}
            value={!excludedHoleNumbers.includes(hole.holeNumber)}
            onChange={() => setExcludedHoleNumbers((numbers) => xor(numbers, [hole.holeNumber]))}
          />
        ))}
      </Column>
    </Dialog>
  );
}
