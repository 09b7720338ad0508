import { screen, userEvent } from '@testing-library/react-native';

import { ConsoleShell, HillFooter } from '.';
import { renderThemed } from '../../../test/renderThemed';

const ITEMS = [
  { key: 'hole', label: 'Hole', icon: 'golf' },
  { key: 'messages', label: 'Messages', icon: 'message-text', badgeCount: 2 },
];

function renderFooter() {
  return renderThemed(
    <HillFooter tabs={ITEMS} activeKey="hole" mainAction={{ label: 'Score', icon: 'pencil' }} />,
  );
}

it('marks the active footer tab as selected', async () => {
  await renderFooter();

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Hole');
});

it('includes the unread count in the name of a footer tab', async () => {
  await renderFooter();

  expect(screen.getByRole('button', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});

it('closes the drawer when a page is selected', async () => {
  const onSelect = jest.fn();
  await renderThemed(
    <ConsoleShell
      items={ITEMS}
      onSelect={onSelect}
      userMenu={{ title: 'Dana Moss', subtitle: 'Admin', items: [] }}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Open menu' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Hole' }));

  expect(onSelect).toHaveBeenCalledWith('hole');
  expect(screen.queryByText('Dana Moss')).toBeNull();
});
