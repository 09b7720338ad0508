import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function ScorecardScreen(): ReactElement {
  return <Screen title="Scorecard">{null}</Screen>;
}
