import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function ProfileScreen(): ReactElement {
  return <Screen title="Profile">{null}</Screen>;
}
