import { ORGANISER } from '../callerGroups.ts';

export default {
  readStartListFile: ORGANISER,
  previewStartList: ORGANISER,
  importStartList: ORGANISER,
};
