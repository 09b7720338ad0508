import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';

export default function DailyFlagsScreen(): ReactElement {
  return <ConsolePage title="Daily flags">{null}</ConsolePage>;
}
