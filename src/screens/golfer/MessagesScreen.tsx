import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function MessagesScreen(): ReactElement {
  return <Screen title="Messages">{null}</Screen>;
}
