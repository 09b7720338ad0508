import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';

export default function CourseSetupScreen(): ReactElement {
  return <ConsolePage title="Course setup">{null}</ConsolePage>;
}
