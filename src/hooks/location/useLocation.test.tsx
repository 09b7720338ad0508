import { movePoint, MS_PER_MINUTE } from '@fairpace/domain';
import { act, renderHookAsync } from '@testing-library/react-native';

import { setOffline } from '../../../test/support/mockApi';
import {
  advanceClock,
  HOLES,
  listUploadedFixes,
  startPhone,
} from '../../../test/support/roundScenario';
import { ServicesContext } from '../common/useServices';
import { useSyncStatus } from '../outbox/useSyncStatus';
import { useActiveRound, useTrackingStatus } from '../rounds/useActiveRound';
import { useRoundMessages } from '../rounds/useRoundMessages';
import { useScorecard } from '../rounds/useScorecard';
import { useLocationAccess, usePosition } from './useLocation';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const POINT = movePoint(HOLES[0].tee, 100, 0);

let phone;

beforeEach(async () => {
  phone = await startPhone();
  await phone.teeOff();
  await phone.client.synchronizeRound();
  advanceClock(MS_PER_MINUTE);
});

function renderRoundHook(useHook) {
  return renderHookAsync(useHook, {
    wrapper: ({ children }) => <ServicesContext value={phone}>{children}</ServicesContext>,
  });
}

function emitPosition(overrides) {
  return act(async () => {
    phone.location.emitPosition(POINT, overrides);
    await phone.client.tracker.recordPositions([]);
    await phone.client.sender.flushOutbox();
  });
}

it('renders only the consumer of usePosition for a GPS update and its upload', async () => {
  const useOtherHooks = jest.fn(function useRoundHooks() {
    return [
      useActiveRound(),
      useScorecard(),
      useRoundMessages(),
      useSyncStatus(),
      useLocationAccess(),
      useTrackingStatus(),
    ];
  });
  await renderRoundHook(useOtherHooks);
  const { result } = await renderRoundHook(usePosition);

  await emitPosition();

  expect(result.current).toEqual(POINT);
  expect(listUploadedFixes()).toHaveLength(1);
  expect(useOtherHooks).toHaveBeenCalledTimes(1);
});

it('returns the position without a connection', async () => {
  setOffline();
  const { result } = await renderRoundHook(usePosition);

  await emitPosition();

  expect(result.current).toEqual(POINT);
});

it.each([{ accuracyMeters: 65 }, { recordedAt: 0 }])(
  'returns null for a position with %j',
  async (overrides) => {
    const { result } = await renderRoundHook(usePosition);

    await emitPosition(overrides);

    expect(result.current).toBeNull();
  },
);

it('ends the watch and clears the position when access is lost', async () => {
  const { result } = await renderRoundHook(usePosition);
  await emitPosition();

  phone.location.setAccess('denied');
  await act(() => phone.roundRuntime.access.refreshAccess());

  expect(result.current).toBeNull();
  expect(phone.location.isWatching()).toBe(false);
});
