import { ADMIN, EVERYONE } from '../callerGroups.ts';

export default {
  previewInvitation: EVERYONE,
  acceptInvitation: EVERYONE,
  getStaff: ADMIN,
  changeStaffRole: ADMIN,
  removeStaffRole: ADMIN,
  sendInvitation: ADMIN,
  revokeInvitation: ADMIN,
};
