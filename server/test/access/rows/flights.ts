import { ORGANISER, PLAYER, SIGNED_IN, STAFF } from '../callerGroups.ts';

export default {
  createFlight: SIGNED_IN,
  joinFlight: SIGNED_IN,
  leaveFlight: SIGNED_IN,
  getActiveFlight: SIGNED_IN,
  createUntrackedFlight: STAFF,
  correctStartTime: STAFF,
  uploadFixes: PLAYER,
  claimPrimaryDevice: PLAYER,
  addGuest: ['openPlayer'],
  removeGuest: ['openPlayer'],
  removeFlight: STAFF,
  restoreFlight: STAFF,
  sendFlightCommand: [...PLAYER, ...STAFF, ...ORGANISER],
  undoFlightCommand: [...PLAYER, ...STAFF, ...ORGANISER],
  changeFlightPlan: [...PLAYER, ...STAFF, ...ORGANISER],
  getFlight: [...PLAYER, ...STAFF, ...ORGANISER],
};
