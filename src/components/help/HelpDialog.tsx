import { HELP_REASONS, isNearCourse } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import type { HelpReason } from '@/api/generated';
import { Button, type ButtonProps, Dialog, Notice, SegmentedChoice } from '@/components/common';
import { FormError } from '@/components/forms';
import { useHelpCall, useHelpStatus } from '@/hooks/duty/useHelpCall';
import { usePosition } from '@/hooks/location/useLocation';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';

import {
  describeHelpStatus,
  HELP_APPEARANCES,
  UNKNOWN_STATUS_WORDING,
  UNSENT_CALL_WORDING,
} from './helpWording';
import { usePhoneCall } from './usePhoneCall';

interface HelpDialogProps {
  onDismiss: () => void;
}

const REASON_OPTIONS = HELP_REASONS.map((value) => ({ value, ...HELP_APPEARANCES[value] }));

export default function HelpDialog({ onDismiss }: HelpDialogProps): ReactElement {
  const { course, flight } = useActiveFlight();
  const position = usePosition();
  const startPhoneCall = usePhoneCall();
  const status = useHelpStatus(flight.id);
  const { queuedCall, unsentCall, call, cancellation } = useHelpCall();
  const [chosenReason, setChosenReason] = useState<HelpReason>();
  const reason = chosenReason ?? queuedCall?.reason ?? status?.call?.reason ?? 'injury';
  const sentCall = status?.call?.reason === reason ? status.call : null;
  const openCallId = unsentCall?.reason === reason ? unsentCall.callId : sentCall?.id;
  const wording = status
    ? describeHelpStatus({ ...status, call: sentCall })
    : UNKNOWN_STATUS_WORDING;
  const error = call.error ?? cancellation.error;
  const { proShopPhone } = course;

  const action: ButtonProps = openCallId
    ? {
        label: 'Cancel the call',
        variant: 'outlined',
        isBusy: cancellation.isPending,
        onPress: () => cancellation.mutate(openCallId),
      }
    : {
        label: 'Alert the staff',
        isBusy: call.isPending || queuedCall?.reason === reason,
        onPress: () =>
          call.mutate({
            reason,
            position: position && isNearCourse(position, course.holes) ? position : null,
          }),
      };

  return (
    <Dialog
      title="Call for help"
      dismissLabel="Close"
      action={action}
      notice={
        unsentCall ? (
          <Notice tone={UNSENT_CALL_WORDING.tone} title={UNSENT_CALL_WORDING.title}>
            {UNSENT_CALL_WORDING.message}
          </Notice>
        ) : (
          error && <FormError error={error} />
        )
      }
      onDismiss={onDismiss}
    >
      <SegmentedChoice
        label="Reason"
        options={REASON_OPTIONS}
        value={reason}
        onChange={setChosenReason}
      />
      {reason === 'injury' && (
        <Notice tone="behind" icon="phone" title="Call the emergency services first">
          If someone is badly hurt or unwell, dial your emergency number now. Then alert the staff,
          who can guide them to you.
        </Notice>
      )}
      {!unsentCall && (
        <Notice tone={wording.tone} title={wording.title}>
          {wording.message}
        </Notice>
      )}
      {proShopPhone !== null && (
        <Button
          variant="tonal"
          icon="phone"
          label={`Pro shop: ${proShopPhone}`}
          onPress={() => startPhoneCall(proShopPhone)}
        />
      )}
    </Dialog>
  );
}
