import { getHoleLabel } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormDialog, SelectField, toHoleOption } from '@/components/forms';
import { useSendFlightCommand } from '@/hooks/flights/useFlightCorrections';
import { formatHoleName } from '@/utils/holeName';

import { useUndoToast } from '../corrections/useUndoToast';
import type { FlightDetail } from '../detail/flightDetail';

interface CorrectHoleDialogProps {
  detail: FlightDetail;
  onDismiss: () => void;
}

export default function CorrectHoleDialog({
  detail: { flight, label, course, plannedHoleNumbers },
  onDismiss,
}: CorrectHoleDialogProps): ReactElement {
  const showUndoToast = useUndoToast(flight.id);
  const { mutate, isPending, error } = useSendFlightCommand(flight.id);
  const { control, handleSubmit } = useForm({ defaultValues: { holeNumber: flight.currentHole } });

  const submitForm = handleSubmit(({ holeNumber }) =>
    mutate(
      { type: 'set_hole', holeNumber },
      {
        onSuccess: (result) => {
          showUndoToast(
            `The flight is now on ${formatHoleName(getHoleLabel(course, holeNumber))}`,
            result,
          );
          onDismiss();
        },
      },
    ),
  );

  return (
    <FormDialog
      title="Correct the hole"
      description={`Which hole is the ${label} flight playing now?`}
      control={control}
      error={error}
      action={{ label: 'Save', isBusy: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <SelectField
        control={control}
        name="holeNumber"
        label="Now on"
        options={plannedHoleNumbers.map((number) => toHoleOption(number, course.nines))}
      />
    </FormDialog>
  );
}
