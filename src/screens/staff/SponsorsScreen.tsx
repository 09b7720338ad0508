import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';

export default function SponsorsScreen(): ReactElement {
  return <ConsolePage title="Sponsors">{null}</ConsolePage>;
}
