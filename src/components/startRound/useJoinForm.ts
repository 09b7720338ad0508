import { CODE_LENGTH, codeField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { getErrorMessage } from '@/api/errors';
import type { CodePreview } from '@/api/generated';
import { useCurrentUser } from '@/hooks/account/useSession';
import { type EnterFlightRequest, useCodeLookup } from '@/hooks/flights/useEnterFlight';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';

import { getJoinOptions, NEW_PLAYER_ID } from './joinOptions';
import { type TeeTimeForm, useTeeTimeForm } from './useTeeTimeForm';

const joinSchema = z.object({
  code: codeField,
  playerId: z.string().nullable(),
  teeSetId: z.string().nullable(),
  startHole: z.int(),
});
type JoinValues = z.infer<typeof joinSchema>;

export interface JoinForm {
  control: Control<JoinValues>;
  /** What the complete code in the field leads to. */
  preview: CodePreview | undefined;
  isLookingUp: boolean;
  lookUpCode: () => Promise<void>;
  canJoin: boolean;
  teeTimeForm: TeeTimeForm;
  createRequest: () => Promise<EnterFlightRequest | null>;
}

/** Looks a code up as soon as it is complete. */
export function useJoinForm(initialCode: string): JoinForm {
  const user = useCurrentUser();
  const navigation = useRootNavigation();
  const lookup = useCodeLookup();
  const { control, handleSubmit, getValues, setValue, setError } = useForm<JoinValues>({
    resolver: zodResolver(joinSchema),
    defaultValues: { code: initialCode, playerId: null, teeSetId: null, startHole: 1 },
  });
  const [code, playerId] = useWatch({ control, name: ['code', 'playerId'] });
  const preview = lookup.variables === code ? (lookup.data ?? undefined) : undefined;
  const teeTimeForm = useTeeTimeForm(
    preview?.type === 'event'
      ? {
          centre: preview.courseCentre,
          utcOffsetMinutes: preview.utcOffsetMinutes,
          eventDate: preview.event.date,
        }
      : undefined,
  );

  function applyDefaults(result: CodePreview): void {
    Keyboard.dismiss();
    setValue('playerId', getJoinOptions(result, user).defaultPlayerId ?? null);
    setValue('teeSetId', null);
    setValue('startHole', 1);
  }

  const lookUpCode = handleSubmit((values) =>
    lookup.mutate(values.code, {
      onSuccess: (result) =>
        result ? applyDefaults(result) : navigation.replace('TeeTime', { code: values.code }),
      onError: (error) => setError('code', { message: getErrorMessage(error) }),
    }),
  );
  const handleCompleteCode = useEffectEvent(() => void lookUpCode());
  useEffect(() => {
    if (code.length === CODE_LENGTH) handleCompleteCode();
  }, [code]);

  async function createRequest(): Promise<EnterFlightRequest | null> {
    if (!preview || playerId === null) return null;
    const { teeSetId, startHole } = getValues();
    const existingId = playerId === NEW_PLAYER_ID ? undefined : playerId;
    if (preview.type === 'flight')
      return {
        type: 'flight',
        body: { code, guestRoundId: existingId, teeSetId: teeSetId ?? undefined },
      };
    if (preview.flight) return { type: 'event', body: { code, participantId: existingId } };

    const choice = await teeTimeForm.submitTeeTime();
    if (!choice) return null;
    const newFlight = { teeTime: teeTimeForm.now, ...choice, startHole };
    return { type: 'event', body: { code, newFlight } };
  }

  return {
    control,
    preview,
    isLookingUp: lookup.isPending,
    lookUpCode: () => lookUpCode(),
    canJoin: playerId !== null,
    teeTimeForm,
    createRequest,
  };
}
