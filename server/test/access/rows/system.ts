import { ANY_SESSION, EVERYONE } from '../callerGroups.ts';

export default {
  getLiveness: EVERYONE,
  getReadiness: EVERYONE,
  getStoreLinks: EVERYONE,
  getMapSettings: ANY_SESSION,
};
