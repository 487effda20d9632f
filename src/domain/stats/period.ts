import type { Names } from '../records/names';

export type Period = 'month' | 'quarter' | 'year' | 'all';

export const PERIOD_NAMES: Names<Period> = {
  month: '30 days',
  quarter: '90 days',
  year: '1 year',
  all: 'All',
};
