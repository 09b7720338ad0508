import type { ReactElement } from 'react';

import { useToast } from '@/components/common';
import { useChangeFlightPlan } from '@/hooks/flights/useFlightCorrections';
import { formatClockTime, toLocalDate, toLocalTime } from '@/utils';

import type { FlightDetail } from '../detail/flightDetail';
import FlightTimeDialog from './FlightTimeDialog';

interface TeeTimeDialogProps {
  detail: FlightDetail;
  onDismiss: () => void;
}

export default function TeeTimeDialog({
  detail: { flight, label, utcOffsetMinutes },
  onDismiss,
}: TeeTimeDialogProps): ReactElement {
  const showToast = useToast();
  const mutation = useChangeFlightPlan(flight.id);

  return (
    <FlightTimeDialog
      title="Change the tee time"
      description={`When is the ${label} flight due on the tee?`}
      fieldLabel="Tee time"
      initialTime={flight.teeTime}
      utcOffsetMinutes={utcOffsetMinutes}
      mutation={mutation}
      onSubmit={(teeTime) =>
        mutation.mutate(
          {
            teeTime,
            localTeeTime: {
              date: toLocalDate(teeTime, utcOffsetMinutes),
              time: toLocalTime(teeTime, utcOffsetMinutes),
            },
          },
          {
            onSuccess: () => {
              showToast(`The tee time is now ${formatClockTime(teeTime, utcOffsetMinutes)}`);
              onDismiss();
            },
          },
        )
      }
      onDismiss={onDismiss}
    />
  );
}
