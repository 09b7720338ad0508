import { Suspense, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/common';
import { spacing } from '@/theme';

import { PICKER_LOCALE } from './calendarDates';
import { TimePicker } from './lazyPickers';

interface TimePickerDialogProps {
  title: string;
  /** 'HH:mm'. */
  value: string | null;
  onChange: (localTime: string) => void;
  /** Also called after `onChange`. */
  onDismiss: () => void;
}

interface ClockState {
  hours: number;
  minutes: number;
  focused?: 'hours' | 'minutes';
}

const DEFAULT_HOUR = 8;
const HOURS_PER_DAY = 24;

export default function TimePickerDialog({
  title,
  value,
  onChange,
  onDismiss,
}: TimePickerDialogProps): ReactElement {
  const [hours = DEFAULT_HOUR, minutes = 0] = value?.split(':').map(Number) ?? [];
  const [clock, setClock] = useState<Required<ClockState>>({ hours, minutes, focused: 'hours' });
  const updateClock = useCallback(
    (next: ClockState) =>
      setClock((current) => ({ ...next, focused: next.focused ?? current.focused })),
    [],
  );

  function applyTime(): void {
    // The picker reports a typed midnight as hour 24.
    const parts = [clock.hours % HOURS_PER_DAY, clock.minutes];
    onChange(parts.map((part) => String(part).padStart(2, '0')).join(':'));
    onDismiss();
  }

  return (
    <Dialog
      title={title}
      maxWidth={620}
      action={{ label: 'Done', onPress: applyTime }}
      onDismiss={onDismiss}
    >
      <View style={styles.clock}>
        <Suspense>
          <TimePicker
            {...clock}
            inputType="picker"
            use24HourClock
            locale={PICKER_LOCALE}
            onChange={updateClock}
            onFocusInput={(focused) => updateClock({ ...clock, focused })}
          />
        </Suspense>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', marginHorizontal: -spacing.xxl },
});
