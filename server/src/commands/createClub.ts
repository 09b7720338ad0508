import { runClubCommand } from './runClubCommand.ts';

await runClubCommand('club:create', async (onboarding, { name, admin }) => {
  const club = await onboarding.createClub(name, admin);
  return `Created club "${club.name}" (${club.id}) and invited ${admin} as admin.`;
});
