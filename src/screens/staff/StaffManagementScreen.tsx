import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';

export default function StaffManagementScreen(): ReactElement {
  return <ConsolePage title="Staff">{null}</ConsolePage>;
}
