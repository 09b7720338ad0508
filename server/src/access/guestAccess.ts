/**
 * The `@AllowSignedIn` operations that a guest session may call: on any input, or on the course of
 * its own flight. It needs no entry for `@AllowRoles`, because it has a role only in that flight.
 */
export const GUEST_SCOPES: Partial<Record<string, 'any' | 'own_course'>> = {
  getCurrentUser: 'any',
  updateProfile: 'any',
  createGuestAccount: 'any',
  deleteAccount: 'any',
  signOut: 'any',
  getMapSettings: 'any',
  getActiveFlight: 'any',
  listPastRounds: 'any',
  getGolferStatistics: 'any',
  getGame: 'any',
  listHoleAverages: 'any',
  // These check that the caller plays in the flight.
  uploadFixes: 'any',
  getFlightsAhead: 'any',
  leaveFlight: 'any',
  getCourse: 'own_course',
  getFlags: 'own_course',
};
