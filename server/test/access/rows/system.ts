import { EVERYONE, SIGNED_IN } from '../callerGroups.ts';

export default {
  getLiveness: EVERYONE,
  getReadiness: EVERYONE,
  getMapSettings: SIGNED_IN,
};
