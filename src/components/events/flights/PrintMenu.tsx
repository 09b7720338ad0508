import type { ReactElement } from 'react';

import type { EventDetail, StartSheet } from '@/api/generated';
import { Button, IconButton, Menu, useBreakpoint } from '@/components/common';

import { usePrintFlights } from './usePrintFlights';

interface PrintMenuProps {
  event: EventDetail;
  sheet: StartSheet;
}

const DOCUMENTS = [
  {
    layout: 'startSheet',
    label: 'Start sheet',
    description: 'For the notice board, without codes',
    icon: 'format-list-text',
  },
  {
    layout: 'playerList',
    label: 'Players A to Z',
    description: 'For the registration desk, without codes',
    icon: 'sort-alphabetical-ascending',
  },
  {
    layout: 'flightCards',
    label: 'Flight cards',
    description: 'One per flight, with its code and QR code',
    icon: 'qrcode',
  },
] as const;

export default function PrintMenu({ event, sheet }: PrintMenuProps): ReactElement {
  const printFlights = usePrintFlights(event, sheet);
  const Anchor = useBreakpoint() === 'compact' ? IconButton : Button;

  return (
    <Menu
      label="Print"
      items={DOCUMENTS.map(({ layout, ...item }) => ({
        ...item,
        onPress: () => printFlights(layout),
      }))}
      renderAnchor={(openMenu) => (
        <Anchor variant="outlined" icon="printer-outline" label="Print" onPress={openMenu} />
      )}
    />
  );
}
