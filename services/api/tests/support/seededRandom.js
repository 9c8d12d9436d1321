import { createHash } from 'node:crypto';

/** Returns a replacement for Math.random that yields the same sequence in every run. */
export function createSeededRandom() {
  let callCount = 0;
  return () => {
    callCount += 1;
    return createHash('sha256').update(String(callCount)).digest().readUInt32BE() / 2 ** 32;
  };
}
