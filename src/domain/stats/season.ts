import type { Season } from '../records/perfume';
import type { Hemisphere } from '../records/settings';
import type { Stamp } from '../time/stamp';

export function northernSeasonOf(stamp: Stamp): Season {
  const month = stamp.slice(5, 7);
  if (month < '03' || month === '12') {
    return 'winter';
  }
  return month < '06' ? 'spring' : month < '09' ? 'summer' : 'autumn';
}

const OPPOSITE: Record<Season, Season> = {
  spring: 'autumn',
  summer: 'winter',
  autumn: 'spring',
  winter: 'summer',
};

export const meanwhileInTheNorth = (
  season: Season,
  hemisphere: Hemisphere,
): Season => (hemisphere === 'northern' ? season : OPPOSITE[season]);
