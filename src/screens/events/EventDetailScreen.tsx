import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';

export default function EventDetailScreen(): ReactElement {
  return <ConsolePage title="Event">{null}</ConsolePage>;
}
