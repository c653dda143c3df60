import { hash, verify } from '@node-rs/argon2';

// The library's defaults are argon2id with 19 MiB and 2 passes. NFKC makes a password the same on every keyboard.

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a stored hash as with one, so that timing does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
