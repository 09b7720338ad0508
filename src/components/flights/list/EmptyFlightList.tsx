import type { ReactElement } from 'react';

import { EmptyView } from '@/components/common';

interface EmptyFlightListProps {
  isFiltered: boolean;
  onClearFilter: () => void;
  onAddGroup: () => void;
}

export default function EmptyFlightList({
  isFiltered,
  onClearFilter,
  onAddGroup,
}: EmptyFlightListProps): ReactElement {
  if (isFiltered) {
    return (
      <EmptyView
        illustration="search"
        title="None right now"
        message="No flight matches this filter."
        action={{ label: 'Show all flights', variant: 'tonal', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyView
      illustration="flag"
      title="No known groups out"
      message="A group appears here once it is on the tee sheet, or a golfer starts a round in the app."
      action={{ label: 'Add a group', icon: 'plus', variant: 'tonal', onPress: onAddGroup }}
    />
  );
}
