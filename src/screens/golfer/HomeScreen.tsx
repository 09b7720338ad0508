import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function HomeScreen(): ReactElement {
  return <Screen title="Home">{null}</Screen>;
}
