import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { PagedList, Text } from '..';
import { renderThemed } from '../../../../test/renderThemed';

async function renderList(overrides) {
  const paging = { hasNextPage: true, fetchNextPage: jest.fn(), ...overrides };
  await renderThemed(
    <PagedList data={['Kim']} renderItem={({ item }) => <Text>{item}</Text>} paging={paging} />,
  );
  return paging;
}

it('loads the next page at the end of the list', async () => {
  const { fetchNextPage } = await renderList();

  fireEvent(screen.getByText('Kim'), 'endReached');

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

it.each([{ hasNextPage: false }, { isFetching: true }, { isFetchNextPageError: true }])(
  'loads no page at the end of the list when %j',
  async (overrides) => {
    const { fetchNextPage } = await renderList(overrides);

    fireEvent(screen.getByText('Kim'), 'endReached');

    expect(fetchNextPage).not.toHaveBeenCalled();
  },
);

it('retries a failed page on request', async () => {
  const { fetchNextPage } = await renderList({ isFetchNextPageError: true });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
