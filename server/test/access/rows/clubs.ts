import { ADMIN, EVERYONE } from '../callerGroups.ts';

export default {
  previewInvitation: EVERYONE,
  acceptInvitation: EVERYONE,
  getStaff: ADMIN,
  removeStaffRole: ADMIN,
  sendInvitation: ADMIN,
  revokeInvitation: ADMIN,
};
