import type { ReactElement } from 'react';

import { ConsolePage } from '@/components/layout';

export default function CourseOverviewScreen(): ReactElement {
  return <ConsolePage title="Course overview">{null}</ConsolePage>;
}
