import { hash } from 'node:crypto';

/** SHA-256, for values that are random or not secret. Passwords use argon2id instead. */
export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}
