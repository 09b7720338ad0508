import type { CourseDraft } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Dialog } from '@/components/common';
import PickerInput from '@/components/forms/inputs/PickerInput';

import TimeZoneList from './TimeZoneList';
import { formatTimeZone } from './timeZones';

interface TimeZoneFieldProps {
  control: Control<CourseDraft>;
}

export default function TimeZoneField({ control }: TimeZoneFieldProps): ReactElement {
  const { field } = useController({ control, name: 'timeZone' });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(name: string): void {
    field.onChange(name);
    setIsOpen(false);
  }

  return (
    <>
      <PickerInput
        label="Time zone"
        text={formatTimeZone(field.value)}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Time zone" dismissLabel="Cancel" onDismiss={() => setIsOpen(false)}>
          <TimeZoneList selectedName={field.value} onSelect={handleSelect} />
        </Dialog>
      )}
    </>
  );
}
