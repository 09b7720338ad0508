import type { ReactElement } from 'react';

import { EmptyView } from '@/components/common';

export default function NoMatchView(): ReactElement {
  return (
    <EmptyView
      illustration="search"
      title="No player found"
      message="Check the spelling, or clear the search."
    />
  );
}
