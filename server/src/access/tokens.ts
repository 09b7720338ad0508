import { hash, randomBytes } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH } from '@fairpace/domain';
import { customAlphabet } from 'nanoid';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A code that a person can type: for a flight, an event or signing in. */
export const generateCode: () => string = customAlphabet(CODE_ALPHABET, CODE_LENGTH);

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
