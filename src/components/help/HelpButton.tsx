import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common';
import { useAppTheme } from '@/theme';

import HelpDialog from './HelpDialog';

/** For the screen header. */
export default function HelpButton(): ReactElement {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label="Help"
        accessibilityLabel="Call for help"
        icon="lifebuoy"
        variant="onBrand"
        onPress={() => setIsOpen(true)}
        style={{ backgroundColor: colors.brandRaised }}
      />
      {isOpen && <HelpDialog onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
