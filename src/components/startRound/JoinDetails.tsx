import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { CodePreview } from '@/api/generated';
import { Card, Notice } from '@/components/common';
import OwnCardChoice from '@/components/players/OwnCardChoice';
import TeeSetChoice from '@/components/players/TeeSetChoice';
import { useCurrentUser } from '@/hooks/account/useSession';

import CodePreviewCard from './CodePreviewCard';
import { getJoinOptions, NEW_PLAYER_ID } from './joinOptions';
import PlayerChoice from './PlayerChoice';
import StartHoleSelect from './StartHoleSelect';
import TeeTimeFields from './TeeTimeFields';
import type { JoinForm } from './useJoinForm';

interface JoinDetailsProps {
  form: JoinForm;
  preview: CodePreview;
}

export default function JoinDetails({
  form: { control, teeTimeForm },
  preview,
}: JoinDetailsProps): ReactElement {
  const { players, notice } = getJoinOptions(preview, useCurrentUser());
  const { field: playerId } = useController({ control, name: 'playerId' });
  const { field: teeSetId } = useController({ control, name: 'teeSetId' });
  const { field: startHole } = useController({ control, name: 'startHole' });

  function selectPlayer(id: string): void {
    playerId.onChange(id);
    // A guest's column keeps the tee set that it was played from.
    teeSetId.onChange(null);
  }

  return (
    <>
      <CodePreviewCard preview={preview} now={teeTimeForm.now} />
      {notice !== undefined && <Notice>{notice}</Notice>}
      {players.length > 0 && (
        <PlayerChoice
          players={players}
          hint={
            preview.type === 'event'
              ? 'If your name is taken, ask the organiser to release it.'
              : undefined
          }
          value={playerId.value}
          onChange={selectPlayer}
        />
      )}
      {preview.type === 'flight' && playerId.value === NEW_PLAYER_ID && (
        <Card>
          <TeeSetChoice
            teeSets={preview.teeSets}
            value={teeSetId.value ?? preview.plan.teeSetId}
            onChange={teeSetId.onChange}
          />
          {preview.teeSets.some(({ womensCard }) => womensCard) && <OwnCardChoice />}
        </Card>
      )}
      {preview.type === 'event' &&
        !preview.flight &&
        preview.isOpenEntryEnabled &&
        !preview.isNameListed && (
          <Card
            title="Start your own flight"
            subtitle="To play with others, enter their flight code instead."
          >
            <TeeTimeFields form={teeTimeForm} />
            {preview.event.holeSelection === 'all' && (
              <StartHoleSelect
                holeCount={preview.event.holeCount}
                value={startHole.value}
                onChange={startHole.onChange}
              />
            )}
          </Card>
        )}
    </>
  );
}
