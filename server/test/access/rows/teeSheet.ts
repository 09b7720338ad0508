import { STAFF } from '../callerGroups.ts';

export default {
  getTeeSheet: STAFF,
  readTeeSheetFile: STAFF,
  readTeeSheetText: STAFF,
  previewTeeSheet: STAFF,
  importTeeSheet: STAFF,
  undoTeeSheetImport: STAFF,
  saveBookings: STAFF,
  setGroupAbsence: STAFF,
  setTeeTimes: STAFF,
  mergeFlights: STAFF,
  separateFlight: STAFF,
  issuePoster: STAFF,
};
