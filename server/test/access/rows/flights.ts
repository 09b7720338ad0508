import { ANY_SESSION, ORGANISER, PLAYER, SIGNED_IN, STAFF } from '../callerGroups.ts';

export default {
  createFlight: SIGNED_IN,
  joinFlight: SIGNED_IN,
  leaveFlight: ANY_SESSION,
  getActiveFlight: ANY_SESSION,
  createUntrackedFlight: STAFF,
  correctStartTime: STAFF,
  uploadFixes: PLAYER,
  claimPrimaryDevice: PLAYER,
  addGuest: ['openPlayer'],
  updateGuest: ['openPlayer'],
  removeGuest: ['openPlayer'],
  removeFlight: STAFF,
  restoreFlight: STAFF,
  sendFlightCommand: [...PLAYER, ...STAFF, ...ORGANISER],
  undoFlightCommand: [...PLAYER, ...STAFF, ...ORGANISER],
  changeFlightPlan: [...PLAYER, ...STAFF, ...ORGANISER],
  getFlight: [...PLAYER, ...STAFF, ...ORGANISER],
};
