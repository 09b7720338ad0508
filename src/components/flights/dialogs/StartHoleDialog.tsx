import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useToast } from '@/components/common';
import { FormDialog, listHoleOptions, SelectField } from '@/components/forms';
import { useChangeFlightPlan } from '@/hooks/flights/useFlightCorrections';

import type { FlightDetail } from '../detail/flightDetail';

interface StartHoleDialogProps {
  detail: FlightDetail;
  onDismiss: () => void;
}

export default function StartHoleDialog({
  detail: { flight, label, course },
  onDismiss,
}: StartHoleDialogProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending, error } = useChangeFlightPlan(flight.id);
  const { control, handleSubmit } = useForm({ defaultValues: { startHole: flight.startHole } });

  const submitForm = handleSubmit((changes) =>
    mutate(changes, {
      onSuccess: () => {
        showToast('Starting hole changed');
        onDismiss();
      },
    }),
  );

  return (
    <FormDialog
      title="Set the starting hole"
      description={`Where does the ${label} flight's round begin? Its hole times and scores move to start from there.`}
      control={control}
      error={error}
      action={{ label: 'Save', isBusy: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <SelectField
        control={control}
        name="startHole"
        label="Starts on"
        options={listHoleOptions(course.holeCount, course.nines)}
      />
    </FormDialog>
  );
}
