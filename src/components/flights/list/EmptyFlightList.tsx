import type { ReactElement } from 'react';

import { EmptyView } from '@/components/common';

interface EmptyFlightListProps {
  isOutdated: boolean;
  isFiltered: boolean;
  onClearFilter: () => void;
  onAddGroup: () => void;
}

export default function EmptyFlightList({
  isOutdated,
  isFiltered,
  onClearFilter,
  onAddGroup,
}: EmptyFlightListProps): ReactElement {
  if (isFiltered) {
    return (
      <EmptyView
        illustration="search"
        title={isOutdated ? 'None at the last update' : 'None right now'}
        message="No flight matches this filter."
        action={{ label: 'Show all flights', variant: 'tonal', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyView
      illustration="flag"
      title={isOutdated ? 'No groups at the last update' : 'No known groups out'}
      message="A group appears here once it is on the tee sheet, or a golfer starts a round in the app."
      action={{ label: 'Add a group', icon: 'plus', variant: 'tonal', onPress: onAddGroup }}
    />
  );
}
