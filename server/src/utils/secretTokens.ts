import { hash, randomBytes } from 'node:crypto';

export function createSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens have 256 bits of entropy, so a fast unsalted hash protects them at rest. */
export function hashSecretToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
