import { messageBodyField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { FlightScope } from '@/api/liveFlights';
import { useToast } from '@/components/common';
import { FormDialog, TextField } from '@/components/forms';
import { useSendBroadcast } from '@/hooks/messages/useBroadcasts';
import { formatCount } from '@/utils';

import PresetChips from './PresetChips';

interface BroadcastDialogProps {
  scope: FlightScope;
  onDismiss: () => void;
}

const schema = z.object({ body: messageBodyField });

const PRESETS = [
  { label: 'Keep up', value: 'The course is busy. Please keep up with the flight ahead.' },
  { label: 'Paths only', value: 'Buggies on paths only, please.' },
  { label: 'Weather', value: 'Bad weather is on its way. Be ready to stop play.' },
];

export default function BroadcastDialog({ scope, onDismiss }: BroadcastDialogProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending, error } = useSendBroadcast(scope);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { body: '' },
  });

  const submitForm = handleSubmit(({ body }) =>
    mutate(body, {
      onSuccess: ({ flightCount }) => {
        showToast(`Sent to ${formatCount(flightCount, 'flight')}`);
        onDismiss();
      },
    }),
  );

  return (
    <FormDialog
      title="Message all flights"
      description={
        'eventId' in scope
          ? 'Every flight in this event gets an alert.'
          : 'Every flight that is playing or waiting to start gets an alert.'
      }
      control={control}
      error={error}
      action={{ label: 'Send to all', icon: 'send', isBusy: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <PresetChips control={control} name="body" presets={PRESETS} />
      <TextField control={control} name="body" label="Message" multiline />
    </FormDialog>
  );
}
