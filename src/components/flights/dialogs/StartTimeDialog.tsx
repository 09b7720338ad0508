import type { ReactElement } from 'react';

import { useCorrectStartTime } from '@/hooks/flights/useFlightCorrections';

import { useUndoToast } from '../corrections/useUndoToast';
import type { FlightDetail } from '../detail/flightDetail';
import FlightTimeDialog from './FlightTimeDialog';

interface StartTimeDialogProps {
  detail: FlightDetail;
  onDismiss: () => void;
}

export default function StartTimeDialog({
  detail: { flight, label, utcOffsetMinutes },
  onDismiss,
}: StartTimeDialogProps): ReactElement {
  const showUndoToast = useUndoToast(flight.id);
  const mutation = useCorrectStartTime(flight.id);

  return (
    <FlightTimeDialog
      title="Correct the start time"
      description={`When did the ${label} flight tee off? Its delta counts from then.`}
      fieldLabel="Start time"
      initialTime={flight.holeLogs[0]?.enteredAt ?? flight.teeTime}
      utcOffsetMinutes={utcOffsetMinutes}
      mutation={mutation}
      onSubmit={(startedAt) =>
        mutation.mutate(startedAt, {
          onSuccess: (result) => {
            showUndoToast('Start time corrected', result);
            onDismiss();
          },
        })
      }
      onDismiss={onDismiss}
    />
  );
}
