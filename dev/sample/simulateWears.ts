import { compareWears } from '../../src/domain/journal/journal';
import {
  TIMES_OF_DAY,
  type Perfume,
  type TimeOfDay,
} from '../../src/domain/records/perfume';
import type { Wear } from '../../src/domain/records/wear';
import { northernSeasonOf } from '../../src/domain/stats/season';
import { times } from './chance';
import type { Use } from './plans';
import { SCENES, WEAR_NOTES } from './words';
import type { World } from './world';

const HOURS: Record<TimeOfDay, string[]> = {
  morning: ['07', '08', '08', '09'],
  day: ['11', '13', '14'],
  evening: ['18', '19', '20'],
  night: ['21', '22'],
};
const MINUTES = ['00', '10', '15', '25', '30', '45', '50'];
const SPRAYS = [2, 3, 3, 3, 4, 5];

/** The wears from one bottle, oldest first. Most suit the perfume's own tags. */
export function simulateWears(
  world: World,
  perfume: Perfume,
  bottleId: string,
  { from, until, wears }: Use,
): Wear[] {
  const usually = <Item>(own: readonly Item[], others: readonly Item[]) =>
    world.favour(own.length > 0 && world.odds(0.8) ? own : others);

  function likelyDay(): number {
    const daysAgo = world.between(until, from);
    const season = northernSeasonOf(world.stamp(daysAgo, '12:00'));
    return perfume.seasons.includes(season) || world.odds(0.3)
      ? daysAgo
      : likelyDay();
  }

  return times(wears, (index): Wear => {
    const timeOfDay = usually(perfume.timesOfDay, TIMES_OF_DAY);
    const wornAt = world.stamp(
      [from, until][index] ?? likelyDay(),
      `${world.pick(HOURS[timeOfDay])}:${world.pick(MINUTES)}`,
    );
    return {
      id: world.id(),
      perfumeId: perfume.id,
      bottleId,
      wornAt,
      timeOfDay,
      ...(world.odds(0.88) && { scene: usually(perfume.scenes, SCENES) }),
      ...(world.odds(0.85) && { sprays: world.pick(SPRAYS) }),
      ...(world.odds(0.15) && { note: world.pick(WEAR_NOTES) }),
      updatedAt: wornAt,
    };
  }).sort(compareWears);
}
