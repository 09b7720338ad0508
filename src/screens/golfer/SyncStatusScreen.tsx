import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function SyncStatusScreen(): ReactElement {
  return <Screen title="Saved on this phone">{null}</Screen>;
}
