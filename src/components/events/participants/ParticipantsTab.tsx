import { type ReactElement, useState } from 'react';

import type { Participant } from '@/api/generated';
import { Button, EmptyView, QueryView, SkeletonTable, useToast } from '@/components/common';
import { useServices } from '@/hooks/common/useServices';
import { useStartSheet } from '@/hooks/events/useStartSheet';

import ActionBar, { type Action } from '../ActionBar';
import { listParticipants } from '../flights/startSheet';
import SearchToolbar from '../SearchToolbar';
import ImportDialog from '../startList/ImportDialog';
import type { EventProps } from '../types';
import AddParticipantsDialog from './AddParticipantsDialog';
import MergeDialog from './MergeDialog';
import MissingGenderNotice from './MissingGenderNotice';
import ParticipantDialog from './ParticipantDialog';
import ParticipantTable from './ParticipantTable';
import SwapCardsDialog from './SwapCardsDialog';
import { useParticipantMenu } from './useParticipantMenu';

interface ParticipantsTabProps extends EventProps {
  onOpenCard: (participantId: string) => void;
}

export default function ParticipantsTab({
  event,
  course,
  onOpenCard,
}: ParticipantsTabProps): ReactElement {
  const { browser } = useServices();
  const showToast = useToast();
  const query = useStartSheet(event.id);
  const [searchText, setSearchText] = useState('');
  const [openDialog, setOpenDialog] = useState<'add' | 'import'>();
  const [editedId, setEditedId] = useState<string>();
  const editedParticipant =
    query.data && listParticipants(query.data).find(({ id }) => id === editedId);
  const [transfer, setTransfer] = useState<{
    Dialog: typeof MergeDialog;
    participant: Participant;
  }>();
  const listMenuItems = useParticipantMenu(event, {
    onEdit: ({ id }) => setEditedId(id),
    onOpenCard,
    onSwapCards: (participant) => setTransfer({ Dialog: SwapCardsDialog, participant }),
    onMerge: (participant) => setTransfer({ Dialog: MergeDialog, participant }),
  });
  const isEditable = event.status !== 'closed';
  const closeDialog = (): void => setOpenDialog(undefined);

  const addAction: Action = {
    label: 'Add participant',
    icon: 'plus',
    onPress: () => setOpenDialog('add'),
  };
  const importAction: Action = {
    label: 'Import start list',
    icon: 'tray-arrow-up',
    onPress: () =>
      browser
        ? setOpenDialog('import')
        : showToast('To import a file, open Fairpace on a computer.', { icon: 'laptop' }),
  };

  function handleEdited({ name }: Participant): void {
    setEditedId(undefined);
    showToast(`${name} saved`);
  }

  return (
    <>
      <QueryView
        query={query}
        skeleton={<SkeletonTable />}
        isEmpty={(sheet) => listParticipants(sheet).length === 0}
        empty={
          <EmptyView
            illustration="people"
            title="No participants yet"
            message="Import your start list from a CSV or Excel file, or add players one by one."
            action={isEditable ? importAction : undefined}
          >
            {isEditable && <Button {...addAction} variant="text" />}
          </EmptyView>
        }
      >
        {(sheet) => (
          <>
            <SearchToolbar searchText={searchText} onSearch={setSearchText}>
              <ActionBar
                actions={isEditable ? [{ ...addAction, variant: 'tonal' }, importAction] : []}
                buttonCounts={{ compact: 0, medium: 2, expanded: 2 }}
                menuLabel="Add participants"
                menuIcon="plus"
              />
            </SearchToolbar>
            <MissingGenderNotice event={event} />
            <ParticipantTable
              event={event}
              course={course}
              sheet={sheet}
              searchText={searchText}
              listMenuItems={listMenuItems}
            />
          </>
        )}
      </QueryView>
      {openDialog === 'add' && (
        <AddParticipantsDialog event={event} course={course} onDismiss={closeDialog} />
      )}
      {openDialog === 'import' && (
        <ImportDialog event={event} course={course} onDismiss={closeDialog} />
      )}
      {transfer && query.data && (
        <transfer.Dialog
          eventId={event.id}
          participant={transfer.participant}
          others={listParticipants(query.data).filter(({ id }) => id !== transfer.participant.id)}
          onDismiss={() => setTransfer(undefined)}
        />
      )}
      {editedParticipant && (
        <ParticipantDialog
          event={event}
          course={course}
          participant={editedParticipant}
          title="Edit participant"
          submitLabel="Save"
          onSaved={handleEdited}
          onDismiss={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
