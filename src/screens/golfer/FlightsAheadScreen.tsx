import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function FlightsAheadScreen(): ReactElement {
  return <Screen title="Flights ahead">{null}</Screen>;
}
