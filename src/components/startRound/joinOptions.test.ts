import {
  createMockEntryPreview,
  createMockFlightPreview,
} from '../../../dev/mock-server/handlers/flights/joining';
import { getJoinOptions } from './joinOptions';

const USER = { displayName: 'Zoë Moreau', email: 'zoe@example.com', isEmailVerified: true };
const EVENT_FLIGHT = {
  playerCount: 3,
  participants: [
    { id: 'ann', name: 'Ann Lee', isClaimed: true, status: 'active' },
    { id: 'ben', name: 'Ben Roy', isClaimed: false, status: 'active' },
    { id: 'cat', name: 'Cat Fox', isClaimed: false, status: 'active' },
  ],
};

function createGuestsPreview(names, playerCount = names.length + 1) {
  return createMockFlightPreview({
    playerCount,
    guests: names.map((name) => ({ roundId: name, name })),
  });
}

function listEnabledIds(preview) {
  return getJoinOptions(preview, USER)
    .players.filter(({ isDisabled }) => !isDisabled)
    .map(({ id }) => id);
}

describe('a flight code', () => {
  it('adds a new player to a flight without guests', () => {
    expect(getJoinOptions(createGuestsPreview([]), USER).defaultPlayerId).toBe('new');
  });

  it("suggests the guest with the user's first name, ignoring case and accents", () => {
    expect(getJoinOptions(createGuestsPreview(['Sam', 'zoe']), USER).defaultPlayerId).toBe('zoe');
  });

  it('suggests no guest with another surname', () => {
    expect(getJoinOptions(createGuestsPreview(['Zoë Park']), USER).defaultPlayerId).toBeUndefined();
  });

  it("offers only the guests' columns in a full flight", () => {
    expect(listEnabledIds(createGuestsPreview(['Sam'], 5))).toEqual(['Sam']);
  });
});

describe("an event's code", () => {
  it.each([
    [{}, ['ben', 'cat']],
    [{ isOpenEntryEnabled: true }, ['ben', 'cat', 'new']],
    [{ isOpenEntryEnabled: true, flight: { ...EVENT_FLIGHT, playerCount: 5 } }, ['ben', 'cat']],
    [{ ownParticipantId: 'ann', isOpenEntryEnabled: true }, ['ann', 'ben', 'cat']],
    [{ ownParticipantId: 'ann', isOwnCardScored: true }, ['ann']],
    [{ flight: { participants: [{ id: 'ben', name: 'Ben Roy', status: 'withdrawn' }] } }, []],
  ])('with %j offers the players %j', (overrides, expected) => {
    expect(listEnabledIds(createMockEntryPreview({ flight: EVENT_FLIGHT, ...overrides }))).toEqual(
      expected,
    );
  });

  it.each([
    [{ ownParticipantId: 'ann' }, true, 'not in a flight yet'],
    [{}, true, 'zoe@example.com is not on the start list'],
    [{}, false, 'confirm your e-mail address'],
    [{ isOpenEntryEnabled: true, isNameListed: true }, true, 'already on the start list'],
  ])('with %j and isEmailVerified %s explains "%s"', (overrides, isEmailVerified, expected) => {
    const { notice } = getJoinOptions(createMockEntryPreview(overrides), {
      ...USER,
      isEmailVerified,
    });

    expect(notice).toContain(expected);
  });
});
