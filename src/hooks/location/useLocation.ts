import { isAccuracyAcceptable, type LatLng, MS_PER_SECOND } from '@fairpace/domain';
import { useFocusEffect } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import type { DevicePosition, LocationAccess } from '@/services/location/types';

import { useFlightClient, useFlightRuntime } from '../activeFlight/useFlightClient';

/** An older position would show a walking golfer a wrong distance. */
const POSITION_TIMEOUT_MS = 30 * MS_PER_SECOND;

interface LocationAccessControls {
  access: LocationAccess;
  /** Shows the system's prompt. Explain the use of location first. */
  requestAccess: () => Promise<LocationAccess>;
  openSettings: () => Promise<void>;
}

export function useLocationAccess(): LocationAccessControls {
  const monitor = useFlightRuntime().access;
  return {
    access: useStore(monitor.store),
    requestAccess: () => monitor.requestAccess(),
    openSettings: () => monitor.openSettings(),
  };
}

/** The live position while the calling screen is focused, or null without a recent, accurate one. */
export function usePosition(): LatLng | null {
  const { services, tracker, handleError } = useFlightClient();
  const isGranted = useLocationAccess().access === 'granted';
  const [position, setPosition] = useState<LatLng | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isGranted) return;
      const scheduleExpiry = debounce(() => setPosition(null), POSITION_TIMEOUT_MS);
      const handlePosition = (devicePosition: DevicePosition): void => {
        tracker.recordPositions([devicePosition]).catch(handleError);
        const { lat, lng, accuracyMeters, recordedAt } = devicePosition;
        const isCached = Date.now() - recordedAt > POSITION_TIMEOUT_MS;
        if (isCached || !isAccuracyAcceptable(accuracyMeters)) return;
        setPosition((previous) => replaceEqualDeep(previous, { lat, lng }));
        scheduleExpiry();
      };
      const watch = services.location.watchPosition(handlePosition).catch(handleError);
      return () => {
        void watch.then((stopWatch) => stopWatch?.());
        scheduleExpiry.cancel();
        setPosition(null);
      };
    }, [isGranted, services, tracker, handleError]),
  );
  return position;
}
