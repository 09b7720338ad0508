import { Mutex } from 'es-toolkit';

import { getErrorCode } from '@/api/errors';
import { signOut } from '@/api/generated';

import { runExclusive } from '../runExclusive';
import type { TokenStorage } from '../storage/types';

const STORAGE_KEY = 'signed-out-tokens';

/** True once the server no longer accepts `token`. */
function revokeToken(token: string): Promise<boolean> {
  return signOut({ auth: token }).then(
    () => true,
    (error: unknown) => getErrorCode(error) === 'unauthenticated',
  );
}

/** Ends sessions on the server, and keeps each token on the device until that has succeeded. */
export class TokenRevoker {
  private readonly mutex = new Mutex();

  constructor(private readonly storage: TokenStorage) {}

  queueToken(token: string): Promise<void> {
    return this.updateTokens((tokens) => [...tokens, token]);
  }

  async revokeQueuedTokens(): Promise<void> {
    for (const token of await this.readTokens()) {
      if (await revokeToken(token))
        await this.updateTokens((tokens) => tokens.filter((other) => other !== token));
    }
  }

  private async readTokens(): Promise<string[]> {
    return (await this.storage.readToken(STORAGE_KEY))?.split(' ') ?? [];
  }

  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const tokens = update(await this.readTokens());
      await (tokens.length > 0
        ? this.storage.writeToken(STORAGE_KEY, tokens.join(' '))
        : this.storage.removeToken(STORAGE_KEY));
    });
  }
}
