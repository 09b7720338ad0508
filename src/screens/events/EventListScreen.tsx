import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';

export default function EventListScreen(): ReactElement {
  return <ConsolePage title="Events">{null}</ConsolePage>;
}
