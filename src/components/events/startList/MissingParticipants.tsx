import { union, without } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { StartListPreview } from '@/api/generated';
import { Button, SectionHeading, SegmentedChoice, DialogTable } from '@/components/common';
import { formatCount } from '@/utils';

type MissingParticipant = StartListPreview['missingParticipants'][number];

interface MissingParticipantsProps {
  participants: MissingParticipant[];
  removedIds: string[];
  onChange: (removedIds: string[]) => void;
}

const REMOVAL_OPTIONS = [
  { value: false, label: 'Keep' },
  { value: true, label: 'Remove' },
];

export default function MissingParticipants({
  participants,
  removedIds,
  onChange,
}: MissingParticipantsProps): ReactElement {
  const removableIds = participants.filter(({ hasScores }) => !hasScores).map(({ id }) => id);
  const isRemovingAll = removableIds.every((id) => removedIds.includes(id));

  function renderChoice({ id, name, hasScores }: MissingParticipant): ReactElement | string {
    if (hasScores) return 'Has scores, so stays';
    return (
      <SegmentedChoice
        label={name}
        options={REMOVAL_OPTIONS}
        value={removedIds.includes(id)}
        onChange={(isRemoved) =>
          onChange(isRemoved ? union(removedIds, [id]) : without(removedIds, id))
        }
      />
    );
  }

  return (
    <>
      <SectionHeading
        title={`${formatCount(participants.length, 'participant')} not in this file`}
        subtitle="They stay in the event unless you remove them."
        trailing={
          removableIds.length > 1 && (
            <Button
              variant="text"
              label={isRemovingAll ? 'Keep all' : 'Remove all'}
              onPress={() => onChange(isRemovingAll ? [] : removableIds)}
            />
          )
        }
      />
      <DialogTable
        label="Participants not in this file"
        items={participants}
        getKey={({ id }) => id}
        columns={[
          { title: 'Name', variant: 'titleSmall', renderCell: ({ name }) => name },
          { title: 'After the import', width: 160, align: 'right', renderCell: renderChoice },
        ]}
      />
    </>
  );
}
