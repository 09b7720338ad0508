import { useActionRunner } from '@/components/common';
import { useWriteToast } from '@/hooks/outbox/useWriteToast';
import { type SightingChange, useLastSighting, useSightingWriter } from '@/hooks/pace/useSightings';

import type { UntrackedGroup } from './untrackedGroups';

interface SightingActions {
  isPending: boolean;
  error: unknown;
  /** Saves, corrects or removes a sighting. Its toast shows `message` and offers Undo. */
  changeSighting: (
    sightingId: string,
    sighting: SightingChange['sighting'],
    message: string,
  ) => Promise<void>;
}

export function useSightingActions(group: UntrackedGroup): SightingActions {
  const { id: groupId, courseId, label: groupLabel } = group;
  const { isPending, error, setSighting } = useSightingWriter();
  const lastSighting = useLastSighting(groupId, group.estimate);
  const runAction = useActionRunner();
  const showResult = useWriteToast();

  return {
    isPending,
    error,
    changeSighting: async (sightingId, sighting, message) => {
      const change = { courseId, groupId, groupLabel, sightingId, sighting };
      const previousSighting =
        lastSighting?.id === sightingId
          ? { holeNumber: lastSighting.holeNumber, at: lastSighting.at }
          : null;
      const sendUndo = async (): Promise<void> =>
        showResult('Undone', await setSighting({ ...change, sighting: previousSighting }));
      showResult(message, await setSighting(change), {
        label: 'Undo',
        onPress: () => runAction({ sendRequest: sendUndo }),
      });
    },
  };
}
