import { startDelayMinutesField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { FlightScope } from '@/api/liveFlights';
import { useToast } from '@/components/common';
import { FormDialog, NumberField, Select } from '@/components/forms';
import { useAddDelay, useStartDelays } from '@/hooks/flights/useStartDelays';
import { useLiveFlights } from '@/hooks/flights/useLiveFlights';
import { formatCount } from '@/utils';

import DelayInForce from './DelayInForce';
import { getDelayStartChoice } from './delayStart';
import PresetChips from './PresetChips';

interface DelayDialogProps {
  scope: FlightScope;
  onDismiss: () => void;
}

const schema = z.object({ minutes: startDelayMinutesField });

const PRESETS = [15, 30, 60].map((value) => ({ value, label: `${value} min` }));

export default function DelayDialog({ scope, onDismiss }: DelayDialogProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending, error } = useAddDelay(scope);
  const { data: delays = [], refetch } = useStartDelays(scope);
  const liveQuery = useLiveFlights(scope);
  const startChoice = liveQuery.data && getDelayStartChoice(liveQuery.data);
  const [chosenTeeTime, setChosenTeeTime] = useState<number>();
  const firstTeeTime =
    startChoice?.options.find(({ value }) => value === chosenTeeTime)?.value ??
    startChoice?.defaultValue;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { minutes: 30 },
  });

  const submitForm = handleSubmit(({ minutes }) =>
    mutate(
      { minutes, firstTeeTime, knownDelayIds: delays.map(({ id }) => id) },
      {
        onError: () => void refetch(),
        onSuccess: ({ flightCount }) => {
          showToast(`${formatCount(flightCount, 'flight')} delayed by ${minutes} min`);
          onDismiss();
        },
      },
    ),
  );

  return (
    <FormDialog
      title="Delay waiting flights"
      description="For frost or fog. Every flight that has not left its first tee gets a later tee time, and an alert that gives it."
      control={control}
      error={error}
      action={{
        label: delays.length > 0 ? 'Delay further' : 'Delay flights',
        isBusy: isPending,
        isDisabled: liveQuery.isLoading,
        onPress: submitForm,
      }}
      onDismiss={onDismiss}
    >
      {delays.map((delay) => (
        <DelayInForce key={delay.id} scope={scope} delay={delay} />
      ))}
      <PresetChips control={control} name="minutes" presets={PRESETS} />
      <NumberField
        control={control}
        name="minutes"
        label="Delay by"
        unit="min"
        inputMode="numeric"
      />
      {startChoice && (
        <Select
          label="Which groups"
          hint="Earlier groups without a phone count as gone, and keep their time."
          options={startChoice.options}
          value={firstTeeTime}
          onChange={setChosenTeeTime}
        />
      )}
    </FormDialog>
  );
}
