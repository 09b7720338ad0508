import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function RoundSummaryScreen(): ReactElement {
  return <Screen title="Round summary">{null}</Screen>;
}
