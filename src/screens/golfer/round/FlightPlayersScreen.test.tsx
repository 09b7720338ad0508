import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { flightRecords } from '../../../../dev/mock-server/handlers/flights/flights';
import { failRoute } from '../../../../test/support/mockApi';
import { renderRound } from '../../../../test/support/renderApp';
import { addGuest, fillFields, pressControl } from '../../../../test/support/userActions';

function renderPlayers() {
  return renderRound({ routes: [{ name: 'FlightPlayers' }] });
}

it('shares the code with its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderPlayers();

  await pressControl('Share code');

  expect(share.mock.calls[0][0].message).toContain('/console/join?code=K7M2QX');
});

it('adds a guest', async () => {
  await renderPlayers();

  await addGuest('Robin Ashby');

  expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
});

it("keeps a guest's name when saving fails", async () => {
  failRoute('post', '/flights/:flightId/guests', 409, 'flight_full', { limit: 5 });
  await renderPlayers();

  await addGuest('Robin Ashby');

  expect(await screen.findByText('This flight is full. It holds 5 players.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Robin Ashby')).toBeOnTheScreen();
});

it("corrects a guest's name", async () => {
  await renderPlayers();

  await pressControl('Edit Sam Okafor');
  await fillFields({ Name: 'Samuel Okafor' });
  await pressControl('Save');

  expect(await screen.findByText('Samuel Okafor')).toBeOnTheScreen();
});

it('removes a guest after a confirmation', async () => {
  await renderPlayers();

  await pressControl('Remove Sam Okafor');
  await pressControl('Remove');

  expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
});

it("offers no guests in an event's flight", async () => {
  flightRecords.flight.event = {
    id: 'event-1',
    name: 'Midsummer Cup',
    format: 'stroke',
    status: 'live',
  };

  await renderPlayers();

  expect(await screen.findByText('Not joined · Yellow')).toBeOnTheScreen();
  expect(screen.queryByText('Add a guest')).toBeNull();
});

describe('leaving the flight', () => {
  async function leaveFlight() {
    const services = await renderPlayers();
    await pressControl('Leave flight');
    await pressControl('Leave');
    return services;
  }

  it('returns to Home', async () => {
    await leaveFlight();

    expect(await screen.findByText('No rounds yet')).toBeOnTheScreen();
  });

  it('stops tracking', async () => {
    const { location } = await leaveFlight();

    await waitFor(() => expect(location.isTracking()).toBe(false));
  });
});
