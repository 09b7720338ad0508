import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';

export default function StatisticsScreen(): ReactElement {
  return <ConsolePage title="Statistics">{null}</ConsolePage>;
}
