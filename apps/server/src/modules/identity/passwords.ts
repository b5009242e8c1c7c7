import { hash, verify } from '@node-rs/argon2';

// The library's default algorithm is argon2id. These costs are the OWASP minimum.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'), ARGON2_OPTIONS);
}

/** Does the same work without a `passwordHash`, so that response time does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFC'));
  await hashPassword(password);
  return false;
}
