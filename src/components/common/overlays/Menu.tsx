import { useState, type ReactElement } from 'react';
import { Keyboard, View, type LayoutRectangle } from 'react-native';

import IconButton from '../controls/IconButton';
import MenuPanel from './MenuPanel';
import type { MenuItem } from './MenuRow';

interface MenuProps {
  /** Names the default anchor, and titles the sheet on a phone. */
  label: string;
  items: MenuItem[];
  /** Defaults to a button with three dots. */
  renderAnchor?: (openMenu: () => void) => ReactElement;
}

export default function Menu({ label, items, renderAnchor }: MenuProps): ReactElement {
  const [anchorView, setAnchorView] = useState<View | null>(null);
  const [anchorFrame, setAnchorFrame] = useState<LayoutRectangle>();
  const [isOpen, setIsOpen] = useState(false);

  function openMenu(): void {
    Keyboard.dismiss();
    setAnchorFrame(undefined);
    setIsOpen(true);
    anchorView?.measureInWindow((x, y, width, height) => setAnchorFrame({ x, y, width, height }));
  }

  return (
    <View ref={setAnchorView} collapsable={false}>
      {renderAnchor?.(openMenu) ?? (
        <IconButton icon="dots-vertical" label={label} onPress={openMenu} />
      )}
      {isOpen && (
        <MenuPanel
          label={label}
          items={items}
          anchorFrame={anchorFrame}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
