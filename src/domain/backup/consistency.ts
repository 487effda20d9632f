import type { Identified } from '../journal/buckets';
import type { Bottle } from '../records/bottle';
import { tagKey, type Tag } from '../records/tag';
import type { Wear } from '../records/wear';

export const byId = <Item extends Identified>(items: readonly Item[]) =>
  new Map(items.map(item => [item.id, item]));

/** How a bottle's level, status and readings disagree, if they do. */
export function levelFault(bottle: Bottle): string | undefined {
  const { status, remainingPct, readings } = bottle;
  const lastReading = readings?.at(-1)?.pct ?? remainingPct;
  if (
    (status === 'empty') !== (remainingPct === 0) ||
    (status === 'unopened' && remainingPct < 100)
  ) {
    return `its status does not fit its level of ${remainingPct}%.`;
  }
  if (lastReading !== remainingPct) {
    return `its last reading is ${lastReading}%, but its level is ${remainingPct}%.`;
  }
}

/** True when a wear names a bottle that is missing, or is another perfume's. */
export const hasStrayBottle = (
  wear: Wear,
  bottles: ReadonlyMap<string, Bottle>,
): boolean =>
  wear.bottleId !== undefined &&
  bottles.get(wear.bottleId)?.perfumeId !== wear.perfumeId;

export function withoutStrayBottles(
  wears: readonly Wear[],
  bottles: readonly Bottle[],
): Wear[] {
  const known = byId(bottles);
  return wears.map(wear =>
    hasStrayBottle(wear, known) ? { ...wear, bottleId: undefined } : wear,
  );
}

/** The tags whose kind and label are not among `known`, nor earlier in the list. */
export function distinctTags(tags: readonly Tag[], known: readonly Tag[] = []) {
  const seen = new Set(known.map(tagKey));
  return tags.filter(tag => !seen.has(tagKey(tag)) && seen.add(tagKey(tag)));
}
