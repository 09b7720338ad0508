// react-native-web presses only buttons with Space, and handles no arrow key.

const GROUP_SELECTOR = '[role=radiogroup], [role=tablist], [role=menu]';
const ITEM_SELECTOR = 'div:is([role=radio], [role=tab], [role=menuitem]):not([aria-disabled=true])';
const TOGGLE_SELECTOR = 'div:is([role=checkbox], [role=switch])';

/** The index that `key` moves the focus to. `index` is -1 while no item has the focus. */
function getTargetIndex(key: string, index: number, itemCount: number): number | undefined {
  switch (key) {
    case 'ArrowRight':
    case 'ArrowDown':
      return (index + 1) % itemCount;
    case 'ArrowLeft':
    case 'ArrowUp':
      return (index > 0 ? index : itemCount) - 1;
    case 'Home':
      return 0;
    case 'End':
      return itemCount - 1;
    default:
      return undefined;
  }
}

function moveFocus(event: KeyboardEvent, focusedElement: HTMLElement): void {
  const group = focusedElement.closest(GROUP_SELECTOR);
  const items = Array.from(group?.querySelectorAll<HTMLElement>(ITEM_SELECTOR) ?? []);
  const index = getTargetIndex(event.key, items.indexOf(focusedElement), items.length);
  const item = index === undefined ? undefined : items[index];
  if (!item) return;
  event.preventDefault();
  item.focus();
  if (item.matches('[role=radio][aria-checked=false], [role=tab][aria-selected=false]'))
    item.click();
}

/** The document's `keydown` listener. It gives segments, tabs and menus their standard keys. */
export function handleNavigationKey(event: KeyboardEvent): void {
  const { target } = event;
  if (!(target instanceof HTMLElement) || event.altKey || event.ctrlKey || event.metaKey) return;

  if (event.key === ' ' && target.matches(`${ITEM_SELECTOR}, ${TOGGLE_SELECTOR}`)) {
    event.preventDefault();
    target.click();
  } else if (target.matches(`${ITEM_SELECTOR}, ${GROUP_SELECTOR}`)) {
    moveFocus(event, target);
  }
}
