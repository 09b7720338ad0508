import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';

export default function ClubhouseScreen(): ReactElement {
  return <ConsolePage title="Leaderboard">{null}</ConsolePage>;
}
