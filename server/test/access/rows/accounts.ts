import { EVERYONE, SIGNED_IN } from '../callerGroups.ts';

export default {
  registerUser: EVERYONE,
  signIn: EVERYONE,
  sendMagicLink: EVERYONE,
  redeemMagicLink: EVERYONE,
  redeemMagicCode: EVERYONE,
  verifyEmail: EVERYONE,
  getDeletionStatus: EVERYONE,
  signOut: SIGNED_IN,
  changeEmail: SIGNED_IN,
  changePassword: SIGNED_IN,
  sendVerificationLink: SIGNED_IN,
  getCurrentUser: SIGNED_IN,
  updateProfile: SIGNED_IN,
  deleteAccount: SIGNED_IN,
};
