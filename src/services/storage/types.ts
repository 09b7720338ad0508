/** `signed-out-tokens` holds the tokens, separated by spaces, that the server still accepts. */
export type TokenKey = 'session-token' | 'signed-out-tokens';

export interface TokenStorage {
  readToken: (key: TokenKey) => Promise<string | null>;
  writeToken: (key: TokenKey, token: string) => Promise<void>;
  removeToken: (key: TokenKey) => Promise<void>;
}
