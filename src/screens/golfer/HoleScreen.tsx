import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function HoleScreen(): ReactElement {
  return <Screen title="Hole">{null}</Screen>;
}
