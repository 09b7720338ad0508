import { runClubCommand } from './runClubCommand.ts';

await runClubCommand('club:invite', async (onboarding, { name, admin }) => {
  const club = await onboarding.resendFirstInvitation(name, admin);
  return `Invited ${admin} as admin of club "${club.name}" (${club.id}).`;
});
