import { oncePer } from '../domain/cache';
import type { Perfume } from '../domain/records/perfume';
import { hashOf } from '../domain/text/hash';

export interface SwatchColors {
  deep: string;
  soft: string;
}

const cedar = { deep: '#8A5A3C', soft: '#C99668' };
const smoke = { deep: '#5C4B4B', soft: '#A08B84' };
const fig = { deep: '#3F7F5B', soft: '#93C08A' };
const moss = { deep: '#5F7134', soft: '#AEB96F' };
const iris = { deep: '#5D5A9E', soft: '#AAA2D6' };
const rose = { deep: '#B03E66', soft: '#EC96AE' };
const plum = { deep: '#7E3F86', soft: '#C791C8' };
const amber = { deep: '#B4641A', soft: '#EFAE52' };
const spice = { deep: '#A4412F', soft: '#E28D6D' };
const neroli = { deep: '#A87A12', soft: '#EBCB62' };
const tea = { deep: '#3A6B77', soft: '#86B1BA' };
const sea = { deep: '#31669B', soft: '#8BB9E0' };

const ALL = [
  cedar,
  smoke,
  fig,
  moss,
  iris,
  rose,
  plum,
  amber,
  spice,
  neroli,
  tea,
  sea,
];

const FAMILIES: [RegExp, SwatchColors[]][] = [
  [/wood|earth/i, [cedar]],
  [/leather|smok|animal/i, [smoke, tea]],
  [/green|herb|aromatic|chypre|foug/i, [fig, moss]],
  [/powder|musk/i, [iris]],
  [/flor/i, [rose, plum, iris]],
  [/amber|orient|warm|resin/i, [amber, spice]],
  [/spic|fruit/i, [spice, plum]],
  [/gourmand|sweet|cream/i, [amber, cedar]],
  [/citrus/i, [neroli]],
  [/aqua|marine|fresh/i, [sea, tea]],
];

/** A perfume wears the colour of its first scent type. Its name picks the shade. */
export const swatchOf = oncePer(
  ({
    name,
    scentTypes,
  }: Pick<Perfume, 'name' | 'scentTypes'>): SwatchColors => {
    const shades =
      FAMILIES.find(([words]) => words.test(scentTypes[0] ?? ''))?.[1] ?? ALL;
    return shades[hashOf(name) % shades.length] ?? cedar;
  },
);
