import { screen } from '@testing-library/react-native';

import { updateMockEvent } from '../../../dev/mock-server/handlers/events/events';
import { addMockLeaderboardRow } from '../../../dev/mock-server/handlers/events/leaderboards';
import { createFakeBrowser } from '../../../test/fakes/fakeBrowser';
import { failRoute } from '../../../test/support/mockApi';
import { renderConsole } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/userActions';

function renderClubhouse() {
  return renderConsole({
    routes: [{ name: 'Clubhouse' }],
    isSignedIn: false,
    services: { browser: createFakeBrowser({ fragmentToken: 'clubhouse-token' }) },
  });
}

describe('ClubhouseScreen', () => {
  it('shows the rest of the field on the next page', async () => {
    Array.from({ length: 30 }, () => addMockLeaderboardRow());
    await renderClubhouse();

    await pressControl('Next page');

    expect(screen.getByText('Golfer 30')).toBeOnTheScreen();
    expect(screen.queryByText('Golfer 2')).not.toBeOnTheScreen();
  });

  it('says when the result appears while live scoring is off', async () => {
    updateMockEvent({ isLiveScoringEnabled: false });

    await renderClubhouse();

    expect(await screen.findByText('The result appears when the event closes')).toBeOnTheScreen();
  });

  it('explains a revoked link', async () => {
    failRoute('post', '/clubhouse/leaderboard', 404, 'not_found');

    await renderClubhouse();

    expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
  });
});
