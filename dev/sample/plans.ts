import type { Bottle, Parting } from '../../src/domain/records/bottle';
import type { Perfume } from '../../src/domain/records/perfume';

// What the simulator plays out. Every time in a plan is a number of days ago.

export interface Use {
  from: number;
  until: number;
  wears: number;
  /** The true level after the last wear. */
  left: number;
}

type Details = Pick<Bottle, 'price' | 'source' | 'buyAgain' | 'finalNote'> & {
  currency?: string;
  parted?: Parting;
};

export interface BottlePlan extends Details {
  sizeMl: number;
  /** Absent for an empty from before the journal began. */
  acquired?: number;
  use?: Use;
}

export type PerfumeFacts = Omit<Perfume, 'id' | 'createdAt' | 'updatedAt'>;

export interface PerfumePlan extends PerfumeFacts {
  bottles: BottlePlan[];
}

export const WEARS_PER_ML = 3.6;

export const sealed = (
  sizeMl: number,
  acquired: number,
  details?: Details,
): BottlePlan => ({ sizeMl, acquired, ...details });

export const worn = (
  sizeMl: number,
  {
    from,
    until = 1,
    left = 0,
    wears = Math.round(sizeMl * (1 - left / 100) * WEARS_PER_ML),
  }: Pick<Use, 'from'> & Partial<Use>,
  details?: Details,
): BottlePlan => ({
  ...sealed(sizeMl, from + 2, details),
  use: { from, until, left, wears },
});

export const house = (
  brand: string,
  perfumes: Omit<PerfumePlan, 'brand'>[],
): PerfumePlan[] => perfumes.map(perfume => ({ ...perfume, brand }));
