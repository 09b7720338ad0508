import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function FlightPlayersScreen(): ReactElement {
  return <Screen title="Your flight">{null}</Screen>;
}
