import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function StartRoundScreen(): ReactElement {
  return <Screen title="Start round">{null}</Screen>;
}
