import { Reflector } from '@nestjs/core';
import { expect, it } from 'vitest';

import { AccessGuard } from './access.guard.ts';

it('denies a route that declares no access rule', async () => {
  const guard = new AccessGuard(new Reflector());

  const decision = guard.canActivate({ getHandler: () => function listSecrets() {} });

  await expect(decision).rejects.toThrow('Route handler listSecrets declares no access rule');
});
