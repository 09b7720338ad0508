import type { ReactElement } from 'react';

import { joinDetails } from '@/utils';

import type { PrintedPlayer } from '../types';

interface PrintedPlayersProps {
  players: PrintedPlayer[];
  className?: string;
}

export default function PrintedPlayers({ players, className }: PrintedPlayersProps): ReactElement {
  return (
    <ul className={className}>
      {players.map(({ id, name, playingHandicap, teeSetName }) => (
        <li key={id}>
          <p className="name">{name}</p>
          <p className="detail">
            {joinDetails(playingHandicap && `Plays off ${playingHandicap}`, teeSetName)}
          </p>
        </li>
      ))}
    </ul>
  );
}
