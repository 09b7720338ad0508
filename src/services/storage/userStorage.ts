import { mapKeys } from 'es-toolkit';

import { createUserKey, readStoredValues, removeStoredValues, writeStoredValues } from './storage';

/** One user's part of the device's storage. */
export class UserStorage {
  private isClosed = false;

  constructor(private readonly userId: string) {}

  /** Ignores later writes: a late response must not restore what an account deletion removed. */
  close(): void {
    this.isClosed = true;
  }

  /** Every value of `collection`, by its name. */
  readValues<Values extends object>(collection: string): Promise<Values> {
    return readStoredValues(this.createKey(collection, ''));
  }

  async writeValues(collection: string, values: Record<string, unknown>): Promise<void> {
    if (this.isClosed) return;
    await writeStoredValues(mapKeys(values, (_, name) => this.createKey(collection, name)));
  }

  async removeValues(collection: string, names: string[]): Promise<void> {
    if (this.isClosed) return;
    await removeStoredValues(names.map((name) => this.createKey(collection, name)));
  }

  private createKey(collection: string, name: string): string {
    return createUserKey(this.userId, `${collection}:${name}`);
  }
}
