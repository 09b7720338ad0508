/** A `LocationService` that a test controls. */
export function createFakeLocation() {
  const listeners = new Set();
  let access = 'granted';
  let isTracking = false;
  return {
    getAccess: async () => access,
    requestPermission: jest.fn(async () => {
      if (access === 'undetermined') access = 'granted';
    }),
    openSettings: jest.fn(async () => undefined),
    watchPosition: async (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    startTracking: jest.fn(async () => {
      isTracking = true;
    }),
    stopTracking: jest.fn(async () => {
      isTracking = false;
    }),

    isTracking: () => isTracking,
    isWatching: () => listeners.size > 0,
    setAccess: (value) => {
      access = value;
    },
    /** Sends a position to the foreground watches. */
    emitPosition: (point, overrides = {}) => {
      for (const listener of listeners)
        listener({ ...point, accuracyMeters: 5, recordedAt: Date.now(), ...overrides });
    },
  };
}
