import { wasOnHand } from '../bottles/onHand';
import { oncePer } from '../cache';
import type { Journal } from '../journal/journal';
import { bottlesOf, findPerfume } from '../journal/lookups';
import { notOwnedWarning } from '../perfumes/warnings';
import type { Perfume, TimeOfDay } from '../records/perfume';
import { addTo } from '../stats/counts';
import { meanwhileInTheNorth, northernSeasonOf } from '../stats/season';
import { compareText } from '../text/fold';
import { daysBetween } from '../time/relative';
import { dayOf, shiftDay, type Day, type Stamp } from '../time/stamp';
import { wearsUpTo } from './habits';

export const MOST_OFFERED = 4;

const HALF_LIFE_DAYS = 21;
// Each is measured against one wear from the day itself.
const WEIGHTS = {
  aYearAgo: 0.25,
  newArrival: 4,
  sameTimeOfDay: 2,
  inSeason: 1.5,
};

const freshness = (stamp: Stamp, day: Day): number =>
  0.5 ** (Math.abs(daysBetween(dayOf(stamp), day)) / HALF_LIFE_DAYS);

const isOwn = (perfume: Perfume): boolean => !notOwnedWarning(perfume);

const newestOf = oncePer((perfumes: readonly Perfume[]) =>
  [...perfumes]
    .sort(
      (a, b) =>
        Number(isOwn(b)) - Number(isOwn(a)) ||
        compareText(b.createdAt, a.createdAt) ||
        compareText(a.name, b.name),
    )
    .slice(0, MOST_OFFERED),
);

function wasAtHand(journal: Journal, perfume: Perfume, day: Day): boolean {
  const bottles = bottlesOf(journal, perfume.id);
  return bottles.length > 0
    ? bottles.some(bottle => wasOnHand(bottle, perfume, day) === 'yes')
    : isOwn(perfume);
}

/**
 * What the user most likely wore: what they wear lately, at that time of day and
 * in that season, and what is new. Whatever has run out or gone comes last.
 */
export function likelyPerfumes(
  journal: Journal,
  day: Day,
  timeOfDay: TimeOfDay,
): Perfume[] {
  const scores = new Map<string, number>();
  const countWears = (until: Day, weight: number) =>
    wearsUpTo(journal.wears, until).forEach(wear => {
      const habit = wear.timeOfDay === timeOfDay ? WEIGHTS.sameTimeOfDay : 1;
      const score = weight * habit * freshness(wear.wornAt, until);
      addTo(scores, wear.perfumeId, score);
    });

  countWears(day, 1);
  countWears(shiftDay(day, -365), WEIGHTS.aYearAgo);
  const newest = newestOf(Object.values(journal.perfumes).flatMap(newestOf));
  newest.forEach(({ id, createdAt }, place) =>
    // A whole shelf entered at once must not crowd out what is worn from it.
    addTo(
      scores,
      id,
      (WEIGHTS.newArrival / 5 ** place) * freshness(createdAt, day),
    ),
  );

  const isInSeason = ({ seasons }: Perfume) =>
    seasons.some(
      season =>
        meanwhileInTheNorth(season, journal.settings.hemisphere) ===
        northernSeasonOf(day),
    );

  return [...scores]
    .flatMap(([id, score]) => {
      const perfume = findPerfume(journal, id);
      return perfume
        ? {
            perfume,
            atHand: Number(wasAtHand(journal, perfume, day)),
            score: isInSeason(perfume) ? score * WEIGHTS.inSeason : score,
          }
        : [];
    })
    .sort((a, b) => b.atHand - a.atHand || b.score - a.score)
    .slice(0, MOST_OFFERED)
    .map(({ perfume }) => perfume);
}
