import { formatHoleName } from '@/utils/holeName';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { Button, IconButton, Row, useActionRunner } from '@/components/common';
import { useDeleteSighting, useSaveSighting } from '@/hooks/pace/useSightings';

import SightingDialog from './SightingDialog';
import type { UntrackedGroup } from './untrackedGroups';

interface SeenControlsProps {
  group: UntrackedGroup;
}

/** One tap confirms the estimated hole. The pencil gives another hole or an earlier time. */
export default function SeenControls({ group }: SeenControlsProps): ReactElement {
  const { id: groupId, courseId, label, estimate } = group;
  const runAction = useActionRunner();
  const saving = useSaveSighting(courseId);
  const deletion = useDeleteSighting(courseId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmEstimate(): void {
    const id = randomUUID();
    runAction({
      sendRequest: () => saving.mutateAsync({ id, groupId, holeNumber: estimate.holeNumber }),
      successMessage: `The ${label} was seen on ${formatHoleName(estimate.holeLabel)}`,
      successAction: {
        label: 'Undo',
        onPress: () => runAction({ sendRequest: () => deletion.mutateAsync(id) }),
      },
    });
  }

  return (
    <Row gap="xs">
      <Button
        label="Seen"
        accessibilityLabel={`Seen: the ${label} on ${formatHoleName(estimate.holeLabel)}`}
        icon="eye-outline"
        variant="tonal"
        isBusy={saving.isPending}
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
