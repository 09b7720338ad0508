import { DEMO_LOGINS, signInDemoUser } from '../support/api';
import { expect } from '../support/fixtures';

export async function showAccessStates({ openConsole, inspect }) {
  const marshalPage = await openConsole(
    await signInDemoUser(DEMO_LOGINS.heronLakes.marshal),
    '/setup',
  );
  await expect(marshalPage.getByText('Not allowed')).toBeVisible();
  await inspect(marshalPage, 'console-forbidden');

  const golferPage = await openConsole(await signInDemoUser(DEMO_LOGINS.heronLakes.golfer));
  await expect(golferPage.getByText('This console is for club staff')).toBeVisible();
  await inspect(golferPage, 'console-no-club');
}
