import { ANY_SESSION, EVERYONE, SIGNED_IN } from '../callerGroups.ts';

export default {
  registerUser: EVERYONE,
  signIn: EVERYONE,
  sendMagicLink: EVERYONE,
  redeemMagicLink: EVERYONE,
  redeemMagicCode: EVERYONE,
  verifyEmail: EVERYONE,
  getDeletionStatus: EVERYONE,
  signOut: ANY_SESSION,
  changeEmail: SIGNED_IN,
  changePassword: SIGNED_IN,
  sendVerificationLink: SIGNED_IN,
  getCurrentUser: ANY_SESSION,
  updateProfile: ANY_SESSION,
  deleteAccount: ANY_SESSION,
};
