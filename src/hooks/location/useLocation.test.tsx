import { movePoint, MS_PER_MINUTE } from '@fairpace/domain';
import { act, renderHookAsync } from '@testing-library/react-native';

import { setOffline } from '../../../test/support/mockApi';
import {
  advanceClock,
  HOLES,
  listUploadedFixes,
  startPhone,
} from '../../../test/support/flightScenario';
import { ServicesContext } from '../common/useServices';
import { useSyncStatus } from '../outbox/useSyncStatus';
import { useActiveFlight, useTrackingStatus } from '../activeFlight/useActiveFlight';
import { useActiveFlightMessages } from '../activeFlight/useActiveFlightMessages';
import { useScorecard } from '../activeFlight/useScorecard';
import { useLocationAccess, usePosition } from './useLocation';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const POINT = movePoint(HOLES[0].tee, 100, 0);

let phone;

beforeEach(async () => {
  phone = await startPhone();
  await phone.teeOff();
  await phone.client.synchronizeFlight();
  advanceClock(MS_PER_MINUTE);
});

function renderFlightHook(useHook) {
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
      useActiveFlight(),
      useScorecard(),
      useActiveFlightMessages(),
      useSyncStatus(),
      useLocationAccess(),
      useTrackingStatus(),
    ];
  });
  await renderFlightHook(useOtherHooks);
  const { result } = await renderFlightHook(usePosition);

  await emitPosition();

  expect(result.current).toEqual(POINT);
  expect(listUploadedFixes()).toHaveLength(1);
  expect(useOtherHooks).toHaveBeenCalledTimes(1);
});

it('returns the position without a connection', async () => {
  setOffline();
  const { result } = await renderFlightHook(usePosition);

  await emitPosition();

  expect(result.current).toEqual(POINT);
});

it.each([{ accuracyMeters: 65 }, { recordedAt: 0 }])(
  'returns null for a position with %j',
  async (overrides) => {
    const { result } = await renderFlightHook(usePosition);

    await emitPosition(overrides);

    expect(result.current).toBeNull();
  },
);

it('ends the watch and clears the position when access is lost', async () => {
  const { result } = await renderFlightHook(usePosition);
  await emitPosition();

  phone.location.setAccess('denied');
  await act(() => phone.flightRuntime.access.refreshAccess());

  expect(result.current).toBeNull();
  expect(phone.location.isWatching()).toBe(false);
});
