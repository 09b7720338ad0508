import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { Button, IconButton, Row, useActionRunner } from '@/components/common';
import { getServerTime } from '@/hooks/common/useNow';
import { formatHoleName } from '@/utils';

import SightingDialog from './SightingDialog';
import type { UntrackedGroup } from './untrackedGroups';
import { useSightingActions } from './useSightingActions';

interface SeenControlsProps {
  group: UntrackedGroup;
}

/** One tap confirms the estimated hole. The pencil gives another hole or an earlier time. */
export default function SeenControls({ group }: SeenControlsProps): ReactElement {
  const { label, estimate } = group;
  const runAction = useActionRunner();
  const { isPending, changeSighting } = useSightingActions(group);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmEstimate(): void {
    const sighting = { holeNumber: estimate.holeNumber, at: getServerTime() };
    const message = `The ${label} was seen on ${formatHoleName(estimate.holeLabel)}`;
    runAction({ sendRequest: () => changeSighting(randomUUID(), sighting, message) });
  }

  return (
    <Row gap="xs">
      <Button
        label="Seen"
        accessibilityLabel={`Seen: the ${label} on ${formatHoleName(estimate.holeLabel)}`}
        icon="eye-outline"
        variant="tonal"
        isBusy={isPending}
        onPress={confirmEstimate}
      />
      <IconButton
        icon="pencil-outline"
        label={`Saw the ${label} elsewhere or earlier`}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <SightingDialog group={group} onDismiss={() => setIsDialogOpen(false)} />}
    </Row>
  );
}
