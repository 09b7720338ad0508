import type { ReactElement } from 'react';

import { Screen } from '@/components/layout';

export default function ChallengeScreen(): ReactElement {
  return <Screen title="Fairway challenge">{null}</Screen>;
}
