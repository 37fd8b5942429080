import type {EpochMs} from 'domain/time';

/** FNV-1a over `text`, with a final mix, scaled to [0, 1). */
function hashToUnit(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

/** Smooth noise in [0, 1) that changes over about `periodMs`. The same arguments give the same value. */
export function getNoise(seed: string, time: EpochMs, periodMs: number): number {
  const index = Math.floor(time / periodMs);
  const weight = (1 - Math.cos(Math.PI * (time / periodMs - index))) / 2;
  return hashToUnit(`${seed}:${index}`) * (1 - weight) + hashToUnit(`${seed}:${index + 1}`) * weight;
}
