import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';

export default function FlightDetailScreen(): ReactElement {
  return <ConsolePage title="Flight">{null}</ConsolePage>;
}
