import { SEASONS, type Season } from '../records/perfume';
import type { Hemisphere } from '../records/settings';
import type { Month, Stamp } from '../time/stamp';

const FIRST_MONTH_OF_SPRING = { northern: 3, southern: 9 };

export function seasonOf(when: Stamp | Month, hemisphere: Hemisphere): Season {
  const month = Number(when.slice(5, 7));
  const sinceSpring = (month + 12 - FIRST_MONTH_OF_SPRING[hemisphere]) % 12;
  return SEASONS[Math.floor(sinceSpring / 3)] ?? 'spring';
}
