import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function SignInScreen(): ReactElement {
  return <Screen title="Sign in">{null}</Screen>;
}
