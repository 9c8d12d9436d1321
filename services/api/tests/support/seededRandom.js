import { createHash } from 'node:crypto';

/** Returns a replacement for Math.random whose sequence depends only on the string `seed`. */
export function createSeededRandom(seed = '') {
  let callCount = 0;
  return () => {
    callCount += 1;
    return createHash('sha256').update(`${seed}${callCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}
