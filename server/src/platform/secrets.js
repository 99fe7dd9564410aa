import { hash, randomBytes, randomInt } from 'node:crypto';

export function calculateSha256(data) {
  return hash('sha256', data, 'buffer');
}

export function generateToken() {
  return randomBytes(32).toString('hex');
}

export function generateDigits(length) {
  return String(randomInt(10 ** length)).padStart(length, '0');
}
