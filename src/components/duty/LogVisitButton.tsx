import { type ReactElement, useState } from 'react';

import { Button, type ButtonProps } from '@/components/common';

import LogVisitDialog from './LogVisitDialog';

interface LogVisitButtonProps extends Pick<ButtonProps, 'variant' | 'icon' | 'style'> {
  flightId: string;
  flightLabel: string;
}

export default function LogVisitButton({
  flightId,
  flightLabel,
  ...buttonProps
}: LogVisitButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button {...buttonProps} label="Log a visit" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <LogVisitDialog
          flightId={flightId}
          flightLabel={flightLabel}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
