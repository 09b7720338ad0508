import { ADMIN, EVENT_CREATORS, EVERYONE, ORGANISER, PLAYER, STAFF } from '../callerGroups.ts';

export default {
  getSponsorLogo: EVERYONE,
  saveClubSponsor: ADMIN,
  deleteClubSponsor: ADMIN,
  uploadSponsorLogo: EVENT_CREATORS,
  listClubSponsors: EVENT_CREATORS,
  listEventSponsors: ORGANISER,
  saveEventSponsor: ORGANISER,
  deleteEventSponsor: ORGANISER,
  listFlightSponsors: [...PLAYER, ...STAFF, ...ORGANISER],
};
