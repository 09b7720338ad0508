import type { ReactElement } from 'react';

import {
  Button,
  type ButtonProps,
  IconButton,
  type IconName,
  Menu,
  type MenuItem,
  useBreakpoint,
} from '@/components/common';

export type Action = MenuItem & Pick<ButtonProps, 'variant' | 'isBusy'>;

interface ActionBarProps {
  /** The most important first. It is shown last, at the edge of the page. */
  actions: Action[];
  /** How many actions are buttons. The others go into a menu. */
  buttonCounts: Record<ReturnType<typeof useBreakpoint>, number>;
  menuLabel: string;
  /** Distinguishes a toolbar's menu from the page's, which has three dots. */
  menuIcon?: IconName;
}

export default function ActionBar({
  actions,
  buttonCounts,
  menuLabel,
  menuIcon,
}: ActionBarProps): ReactElement {
  const buttonCount = buttonCounts[useBreakpoint()];
  const menuItems = actions.slice(buttonCount);

  return (
    <>
      {actions
        .slice(0, buttonCount)
        .reverse()
        .map((action) => (
          <Button key={action.label} variant="outlined" {...action} />
        ))}
      {menuItems.length > 0 && (
        <Menu
          label={menuLabel}
          items={menuItems}
          renderAnchor={
            menuIcon &&
            ((openMenu) => (
              <IconButton variant="tonal" icon={menuIcon} label={menuLabel} onPress={openMenu} />
            ))
          }
        />
      )}
    </>
  );
}
