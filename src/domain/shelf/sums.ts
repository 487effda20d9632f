import type { Difference } from '../journal/incremental';

// Volumes are summed in whole microlitres, so that a running sum never drifts.
export const toMicrolitres = (ml: number): number => Math.round(ml * 1000);
export const toMl = (microlitres: number): number => microlitres / 1000;

/** Takes what left from each sum, and adds what came. */
export function adjustSums<Name extends string>(
  previous: Record<Name, number>,
  { removed, added }: Difference<Record<NoInfer<Name>, number>>,
): Record<Name, number> {
  const sums = { ...previous };
  for (const name in sums) {
    let sum: number = sums[name];
    removed.forEach(part => (sum -= part[name]));
    added.forEach(part => (sum += part[name]));
    sums[name] = sum;
  }
  return sums;
}
