import { PARTICIPANT_STATUSES } from '@fairpace/domain';
import { compact } from 'es-toolkit';

import type { EventDetail, Participant, ParticipantStatus } from '@/api/generated';
import { type IconName, type MenuItem, useActionRunner } from '@/components/common';
import {
  useReleaseParticipant,
  useRemoveParticipant,
  useSetParticipantStatus,
} from '@/hooks/events/useParticipants';
import { PARTICIPANT_STATUS_LABELS } from '@/utils';

interface ParticipantMenuHandlers {
  onEdit: (participant: Participant) => void;
  onOpenCard: (participantId: string) => void;
  onSwapCards: (participant: Participant) => void;
  onMerge: (participant: Participant) => void;
}

const STATUS_ICONS: Record<ParticipantStatus, IconName> = {
  active: 'golf',
  withdrawn: 'exit-run',
  disqualified: 'cancel',
  no_show: 'account-question-outline',
};

/** Returns a function that lists the actions on one participant. */
export function useParticipantMenu(
  event: EventDetail,
  { onEdit, onOpenCard, onSwapCards, onMerge }: ParticipantMenuHandlers,
): (participant: Participant) => MenuItem[] {
  const runAction = useActionRunner();
  const statusChange = useSetParticipantStatus(event.id);
  const release = useReleaseParticipant(event.id);
  const removal = useRemoveParticipant(event.id);

  function releaseParticipant({ id, name, accountName }: Participant): void {
    runAction({
      confirmation: {
        title: `Release ${name}?`,
        message: `${accountName} joined under this name and will leave the flight. The card keeps its scores, and the right golfer can then pick the name. If those scores are theirs, use Move card instead.`,
        confirmLabel: 'Release',
        isDestructive: true,
      },
      sendRequest: () => release.mutateAsync(id),
      successMessage: `${name} released`,
    });
  }

  function removeParticipant({ id, name }: Participant): void {
    runAction({
      confirmation: {
        title: `Remove ${name}?`,
        message: 'They leave the start list and their flight.',
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      sendRequest: () => removal.mutateAsync(id),
      successMessage: `${name} removed`,
    });
  }

  function createStatusItem({ id, name }: Participant, status: ParticipantStatus): MenuItem {
    const statusText = PARTICIPANT_STATUS_LABELS[status].toLowerCase();
    return {
      label: `Mark as ${statusText}`,
      icon: STATUS_ICONS[status],
      onPress: () =>
        runAction({
          sendRequest: () => statusChange.mutateAsync({ participantId: id, status }),
          successMessage: `${name} marked as ${statusText}`,
        }),
    };
  }

  return (participant) => {
    const cardItem: MenuItem = {
      label: 'Open card',
      icon: 'table-large',
      onPress: () => onOpenCard(participant.id),
    };
    if (event.status === 'closed') return [cardItem];

    return compact<MenuItem | false>([
      { label: 'Edit', icon: 'pencil-outline', onPress: () => onEdit(participant) },
      event.status === 'live' && cardItem,
      participant.accountName !== null && {
        label: 'Release name',
        description: `Picked by ${participant.accountName}`,
        icon: 'link-variant-off',
        onPress: () => releaseParticipant(participant),
      },
      participant.hasScores && {
        label: 'Move card',
        description: 'The scores belong to another player',
        icon: 'swap-horizontal',
        onPress: () => onSwapCards(participant),
      },
      event.status === 'live' && {
        label: 'Merge',
        description: 'This golfer is entered twice',
        icon: 'account-multiple-outline',
        onPress: () => onMerge(participant),
      },
      ...PARTICIPANT_STATUSES.map(
        (status) => status !== participant.status && createStatusItem(participant, status),
      ),
      !participant.hasScores && {
        label: 'Remove',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => removeParticipant(participant),
      },
    ]);
  };
}
