import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { renderThemed } from '../../../../test/renderThemed';
import { QueryView, Text } from '..';

function createApiError(code) {
  return { isAxiosError: true, response: { data: { code, params: {} } } };
}

function renderQuery(overrides) {
  const query = { data: undefined, error: null, dataUpdatedAt: Date.now(), ...overrides };
  return renderThemed(
    <QueryView
      query={query}
      isEmpty={(names) => names.length === 0}
      empty={<Text>No courses</Text>}
      pendingSummary="3 scores saved on this phone"
    >
      {(names) => <Text>{names.join()}</Text>}
    </QueryView>,
  );
}

beforeEach(() => onlineManager.setOnline(true));

it('shows a skeleton while loading', async () => {
  await renderQuery({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state for empty data', async () => {
  await renderQuery({ data: [] });

  expect(screen.getByText('No courses')).toBeOnTheScreen();
});

it('refetches a failed query on request', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: createApiError('internal_error'), refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps cached content when a refetch fails', async () => {
  await renderQuery({ data: ['Heron Lakes'], error: createApiError('internal_error') });

  expect(screen.getByText('Heron Lakes')).toBeOnTheScreen();
  expect(screen.getByText('Could not refresh')).toBeOnTheScreen();
});

it("leaves a failed next page to the list's footer", async () => {
  const error = createApiError('internal_error');
  await renderQuery({ data: ['Heron Lakes'], error, isFetchNextPageError: true });

  expect(screen.queryByText('Could not refresh')).toBeNull();
});

it.each([
  ['forbidden', 'Not allowed'],
  ['not_found', 'Not found'],
])('hides cached content after a %s error', async (code, expectedTitle) => {
  await renderQuery({ data: ['Heron Lakes'], error: createApiError(code) });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Heron Lakes')).toBeNull();
});

it('shows the age of cached content and the pending writes while offline', async () => {
  onlineManager.setOnline(false);

  await renderQuery({ data: ['Heron Lakes'], dataUpdatedAt: Date.now() - 365_000 });

  expect(
    screen.getByText('Last update 6 min ago · 3 scores saved on this phone'),
  ).toBeOnTheScreen();
});

it('shows the offline state when nothing is cached', async () => {
  onlineManager.setOnline(false);

  await renderQuery({});

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});
