import type { ReactElement } from 'react';

import { Button, IconButton, Menu, type MenuItem, Row, useBreakpoint } from '@/components/common';
import { DateStepper } from '@/components/forms/dates';

import type { SheetDialogState } from './dialogs/SheetDialog';
import type { SheetDay } from './sheetDay';
import { usePrintMenu } from './usePrintMenu';

interface SheetActionsProps {
  date: string;
  today: string;
  /** Undefined until the sheet has loaded. */
  day: SheetDay | undefined;
  onChangeDate: (date: string) => void;
  onOpenDialog: (dialog: SheetDialogState) => void;
}

export default function SheetActions({
  date,
  today,
  day,
  onChangeDate,
  onOpenDialog,
}: SheetActionsProps): ReactElement {
  const breakpoint = useBreakpoint();
  const printItems = usePrintMenu(day);
  const Anchor = breakpoint === 'expanded' ? Button : IconButton;
  const importAction = {
    label: 'Import or paste',
    icon: 'tray-arrow-down',
    isDisabled: !day,
    onPress: () => onOpenDialog({ type: 'import' }),
  } as const;
  const addItems: MenuItem[] = [
    {
      label: 'Add a group',
      icon: 'account-plus-outline',
      isDisabled: !day,
      onPress: () => onOpenDialog({ type: 'add' }),
    },
    {
      label: 'Fill a range of times',
      description: 'Groups without names, at a fixed interval',
      icon: 'clock-plus-outline',
      isDisabled: !day,
      onPress: () => onOpenDialog({ type: 'fill' }),
    },
  ];

  if (breakpoint === 'compact') {
    const dateItem: MenuItem = {
      label: 'Another day',
      icon: 'calendar',
      onPress: () => onOpenDialog({ type: 'date' }),
    };
    return (
      <Menu
        label="Tee sheet actions"
        items={[...addItems, importAction, dateItem, ...printItems]}
      />
    );
  }
  return (
    <Row wrap>
      <DateStepper
        title="Tee sheet for which day?"
        date={date}
        today={today}
        onChange={onChangeDate}
      />
      <Menu
        label="Add"
        items={addItems}
        renderAnchor={(openMenu) => (
          <Anchor variant="outlined" icon="plus" label="Add" onPress={openMenu} />
        )}
      />
      <Menu
        label="Print"
        items={printItems}
        renderAnchor={(openMenu) => (
          <Anchor variant="outlined" icon="printer-outline" label="Print" onPress={openMenu} />
        )}
      />
      <Button {...importAction} />
    </Row>
  );
}
