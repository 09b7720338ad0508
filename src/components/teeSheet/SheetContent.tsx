import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeeSheetGroup } from '@/api/generated';
import { Card, EmptyView, Row, SegmentedChoice, useBreakpoint } from '@/components/common';

import { spacing } from '@/theme';

import type { SheetDialogState } from './dialogs/SheetDialog';
import GroupList from './list/GroupList';
import TeeChoice from './list/TeeChoice';
import { getTeeKey, type SheetDay, type Tee } from './sheetDay';
import SheetTiles from './SheetTiles';
import StarterPanel from './starter/StarterPanel';
import { listMenuItems, useGroupActions } from './useGroupActions';

interface SheetContentProps {
  day: SheetDay;
  tee: Tee;
  onChangeTee: (key: string) => void;
  onOpenDialog: (dialog: SheetDialogState) => void;
  onOpenFlight: (flightId: string) => void;
}

const VIEW_OPTIONS = [
  { value: 'starter', label: 'Next off' },
  { value: 'list', label: 'All groups' },
] as const;

export default function SheetContent({
  day,
  tee,
  onChangeTee,
  onOpenDialog,
  onOpenFlight,
}: SheetContentProps): ReactElement {
  const breakpoint = useBreakpoint();
  const [view, setView] = useState<'starter' | 'list'>(
    day.isToday && tee.waiting.length > 0 ? 'starter' : 'list',
  );
  const [selectedId, setSelectedId] = useState<string>();
  const clearSelection = (): void => setSelectedId(undefined);
  const { isPending, getActions } = useGroupActions(day, {
    onOpenDialog,
    onOpenFlight,
    onGroupHandled: clearSelection,
  });
  const [nextGroup] = tee.waiting;
  const group = tee.groups.find(({ id }) => id === selectedId) ?? nextGroup;

  function selectGroup(selectedGroup: TeeSheetGroup): void {
    onChangeTee(getTeeKey(selectedGroup));
    setSelectedId(selectedGroup.id);
    setView('starter');
  }

  const teeChoice = <TeeChoice tees={day.tees} selectedKey={tee.key} onChange={onChangeTee} />;
  const list = (
    <GroupList
      day={day}
      tee={tee}
      selectedGroup={group}
      teeChoice={breakpoint !== 'compact' && teeChoice}
      listMenuItems={(listedGroup) => listMenuItems(getActions(listedGroup))}
      onSelectGroup={selectGroup}
      onAddGroup={(freeTime) => onOpenDialog({ type: 'add', freeTime })}
    />
  );
  const panel = group ? (
    <StarterPanel
      day={day}
      group={group}
      actions={getActions(group)}
      isBusy={isPending}
      onClose={group === nextGroup ? undefined : clearSelection}
    />
  ) : (
    <Card style={styles.fill}>
      <EmptyView
        illustration="flag"
        title="Everyone is away"
        message="No more groups are booked from this tee."
        action={
          day.isToday
            ? { label: 'Add a group', icon: 'plus', onPress: () => onOpenDialog({ type: 'add' }) }
            : undefined
        }
      />
    </Card>
  );

  if (breakpoint === 'compact') {
    return (
      <>
        <SegmentedChoice label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        {view === 'list' && <SheetTiles day={day} tee={tee} />}
        {day.tees.length > 1 && <View style={styles.compactTees}>{teeChoice}</View>}
        {view === 'list' ? list : panel}
      </>
    );
  }
  return (
    <>
      <SheetTiles day={day} tee={tee} />
      <Row gap="md" align="stretch" style={styles.fill}>
        {list}
        <View style={breakpoint === 'expanded' ? styles.widePanel : styles.panel}>{panel}</View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  compactTees: { marginVertical: -spacing.sm },
  panel: { width: 300 },
  widePanel: { width: 350 },
});
