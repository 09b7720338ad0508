import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Dimensions } from 'react-native';

import { DataTable } from '..';
import { renderThemed } from '../../../../test/renderThemed';

const COLUMNS = [
  { title: 'Player', renderCell: (name) => name },
  { title: 'Thru', minTableWidth: 500, renderCell: () => 12 },
];

function renderTable(props) {
  return renderThemed(
    <DataTable
      label="Leaderboard"
      columns={COLUMNS}
      items={['Kim', 'Sam']}
      getKey={String}
      {...props}
    />,
  );
}

it.each([
  [499, 0],
  [500, 1],
])('at width %d shows %d columns that need a width of 500', async (width, expectedCount) => {
  await renderTable();

  fireEvent(screen.getByLabelText('Leaderboard'), 'layout', { nativeEvent: { layout: { width } } });

  expect(screen.queryAllByText('Thru')).toHaveLength(expectedCount);
});

it('omits a column that larger text leaves no room for', async () => {
  const window = { ...Dimensions.get('window'), width: 600, fontScale: 1.3 };
  const getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue(window);

  await renderTable();
  getDimensions.mockRestore();

  expect(screen.queryByText('Thru')).toBeNull();
});

it('reports the item of a pressed row', async () => {
  const onRowPress = jest.fn();
  await renderTable({ onRowPress });

  await userEvent.press(screen.getByText('Sam'));

  expect(onRowPress).toHaveBeenCalledWith('Sam');
});

it('mounts only the first rows of 1,000 when it is virtualised', async () => {
  await renderTable({ isVirtualized: true, items: range(1000).map((index) => `Golfer ${index}`) });

  expect(screen.getAllByText(/^Golfer/)).toHaveLength(10);
});
