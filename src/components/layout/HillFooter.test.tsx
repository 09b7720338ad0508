import { screen } from '@testing-library/react-native';

import { HillFooter } from '.';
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
