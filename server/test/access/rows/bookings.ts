import { EVERYONE, SIGNED_IN } from '../callerGroups.ts';

export default {
  getTeeTimeOffer: EVERYONE,
  startGuestSession: EVERYONE,
  listComingTeeTimes: SIGNED_IN,
  listOwnBookings: SIGNED_IN,
  joinBooking: SIGNED_IN,
  adoptGuestRound: SIGNED_IN,
  createGuestAccount: ['guest'],
};
