import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { StartSheet, StartSheetFlight } from '@/api/generated';
import { Button, EmptyView } from '@/components/common';
import { DelayDialog } from '@/components/flights';

import ActionBar, { type Action } from '../ActionBar';
import PaperCardsDialog from '../paperCards/PaperCardsDialog';
import SearchToolbar from '../SearchToolbar';
import type { EventProps } from '../types';
import { formatStart } from '../wording';
import DrawDialog from './DrawDialog';
import FlightGrid from './FlightGrid';
import FlightStartDialog from './FlightStartDialog';
import PrintMenu from './PrintMenu';
import { isInPlay } from './startSheet';
import { useFlightMenu } from './useFlightMenu';

interface StartSheetEditorProps extends EventProps {
  sheet: StartSheet;
}

export default function StartSheetEditor(props: StartSheetEditorProps): ReactElement {
  const { event, sheet } = props;
  const [searchText, setSearchText] = useState('');
  const [openDialog, setOpenDialog] = useState<'draw' | 'add' | 'delay'>();
  const [editedFlight, setEditedFlight] = useState<StartSheetFlight>();
  const [paperFlight, setPaperFlight] = useState<StartSheetFlight>();
  const listMenuItems = useFlightMenu(event, sheet, {
    onEdit: setEditedFlight,
    onEnterCards: setPaperFlight,
  });
  const isEditable = event.status !== 'closed';
  const closeDialog = (): void => setOpenDialog(undefined);

  const drawAction: Action = {
    label: 'Draw flights',
    icon: 'shuffle-variant',
    onPress: () => setOpenDialog('draw'),
  };
  const addAction: Action = {
    label: 'Add flight',
    icon: 'plus',
    onPress: () => setOpenDialog('add'),
  };
  const delayAction: Action = {
    label: 'Delay start',
    icon: 'clock-plus-outline',
    onPress: () => setOpenDialog('delay'),
  };
  const actions = compact<Action | false>([
    { ...addAction, variant: 'tonal' },
    !sheet.flights.some(isInPlay) && { ...drawAction, label: 'Draw again' },
    sheet.flights.some(({ hasStarted }) => !hasStarted) && delayAction,
  ]);

  return (
    <>
      {sheet.flights.length === 0 ? (
        <EmptyView
          illustration="scorecard"
          title="No flights yet"
          message="Draw the field for a one-tee, two-tee or shotgun start. You can move players afterwards."
          action={isEditable ? drawAction : undefined}
        >
          {isEditable && <Button {...addAction} variant="text" />}
        </EmptyView>
      ) : (
        <>
          <SearchToolbar searchText={searchText} onSearch={setSearchText}>
            <PrintMenu event={event} sheet={sheet} />
            <ActionBar
              actions={isEditable ? actions : []}
              buttonCounts={{ compact: 0, medium: 1, expanded: 3 }}
              menuLabel="More flight actions"
              menuIcon="playlist-edit"
            />
          </SearchToolbar>
          <FlightGrid
            {...props}
            searchText={searchText}
            listMenuItems={listMenuItems}
            onSelectPlayer={() => setSearchText('')}
          />
        </>
      )}
      {openDialog === 'draw' && <DrawDialog {...props} onDismiss={closeDialog} />}
      {openDialog === 'add' && <FlightStartDialog {...props} onDismiss={closeDialog} />}
      {openDialog === 'delay' && (
        <DelayDialog scope={{ eventId: event.id }} onDismiss={closeDialog} />
      )}
      {paperFlight && (
        <PaperCardsDialog
          course={event}
          eventId={event.id}
          flight={paperFlight}
          start={formatStart(paperFlight, event)}
          onDismiss={() => setPaperFlight(undefined)}
        />
      )}
      {editedFlight && (
        <FlightStartDialog
          {...props}
          flight={editedFlight}
          onDismiss={() => setEditedFlight(undefined)}
        />
      )}
    </>
  );
}
